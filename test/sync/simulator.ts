import type { Clock, MutationOutcome, SyncedRecord, SyncRequest } from '@pcos/core';
import { NetworkError } from '@pcos/mobile/src/api/api-error';
import { createHttpClient } from '@pcos/mobile/src/api/http-client';
import { postSync } from '@pcos/mobile/src/api/sync-api';
import type { RecordWrite } from '@pcos/mobile/src/sync/record-write';
import type { TestServer } from '../server/test-server';
import { signInTestUser, type TestUser } from '../server/test-user';
import {
  createWrite,
  type Delivery,
  type Edit,
  type Scenario,
  type Step,
} from './arbitrary-scenario';
import {
  createSimulatedPhone,
  type PhoneState,
  type PostSync,
  type SimulatedPhone,
} from './simulated-phone';

const STEP_DURATION_MS = 1000;

export interface Save {
  phoneIndex: number;
  mutationId: string;
  write: RecordWrite;
}

/** What crossed the network, in the order in which the server handled it. */
interface Traffic {
  requests: SyncRequest[];
  outcomes: MutationOutcome[];
}

export interface SimulationResult extends Traffic {
  user: TestUser;
  saves: Save[];
  /** After the network recovered and each phone synced twice. */
  phoneStates: PhoneState[];
  serverRecords: SyncedRecord[];
}

interface Simulation {
  phones: { phone: SimulatedPhone; clock: Clock }[];
  saves: Save[];
  delayedRequests: SyncRequest[];
  postToServer: PostSync;
}

/** Sends requests to the two servers in turn. */
function createRecordingTransport(
  [firstUrl, secondUrl]: [string, string],
  token: string,
  traffic: Traffic,
): PostSync {
  return async (request) => {
    const apiUrl = traffic.requests.length % 2 === 0 ? firstUrl : secondUrl;
    const response = await postSync(createHttpClient({ apiUrl, fetch, token }), request);
    traffic.requests.push(request);
    traffic.outcomes.push(...response.outcomes);
    return response;
  };
}

async function deliverRequest(
  simulation: Simulation,
  request: SyncRequest,
  delivery: Delivery,
): ReturnType<PostSync> {
  if (delivery === 'delayed') simulation.delayedRequests.push(request);
  if (delivery === 'repeated' || delivery === 'response_lost')
    await simulation.postToServer(request);
  if (delivery === 'delivered' || delivery === 'repeated') return simulation.postToServer(request);
  throw new NetworkError(`Simulated fault: ${delivery}`);
}

function getPhone({ phones }: Simulation, phoneIndex: number): Simulation['phones'][number] {
  const phone = phones[phoneIndex];
  if (!phone) throw new Error(`Invalid phoneIndex ${phoneIndex}: expected under ${phones.length}`);
  return phone;
}

async function saveEdit(simulation: Simulation, phoneIndex: number, edit: Edit): Promise<void> {
  const { phone, clock } = getPhone(simulation, phoneIndex);
  const write = createWrite(edit, clock);
  simulation.saves.push({ phoneIndex, write, mutationId: await phone.saveWrite(write) });
}

async function runSyncStep(
  simulation: Simulation,
  step: Extract<Step, { kind: 'sync' }>,
): Promise<void> {
  try {
    await getPhone(simulation, step.phoneIndex).phone.syncOnce(async (request) => {
      if (step.editInFlight) await saveEdit(simulation, step.phoneIndex, step.editInFlight);
      return deliverRequest(simulation, request, step.delivery);
    });
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
  }
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  switch (step.kind) {
    case 'edit':
      return saveEdit(simulation, step.phoneIndex, step.edit);
    case 'sync':
      return runSyncStep(simulation, step);
    case 'restart':
      return getPhone(simulation, step.phoneIndex).phone.restart();
    case 'deliver': {
      const [request] = simulation.delayedRequests.splice(
        step.requestIndex % simulation.delayedRequests.length,
        1,
      );
      if (request) await simulation.postToServer(request);
    }
  }
}

/** Runs `scenario` for a new user, with the real sync client against two real servers. */
export async function simulateScenario(
  server: TestServer,
  otherServerUrl: string,
  scenario: Scenario,
): Promise<SimulationResult> {
  const user = await signInTestUser(server);
  const traffic: Traffic = { requests: [], outcomes: [] };
  const phones = await Promise.all(
    scenario.clockOffsetsMs.map(async (offsetMs) => {
      const clock = { getTime: () => server.clock.getTime() + offsetMs };
      return { clock, phone: await createSimulatedPhone(clock) };
    }),
  );
  const postToServer = createRecordingTransport([server.url, otherServerUrl], user.token, traffic);
  const simulation: Simulation = { phones, saves: [], delayedRequests: [], postToServer };

  for (const step of scenario.steps) {
    server.clock.advanceTime(STEP_DURATION_MS);
    await runStep(simulation, step);
  }
  // The first round pushes every outbox, and the second pulls what the later phones pushed.
  for (const { phone } of [...phones, ...phones]) await phone.syncOnce(postToServer);

  const phoneStates = await Promise.all(phones.map(({ phone }) => phone.readState()));
  await Promise.all(phones.map(({ phone }) => phone.erase()));
  const serverRecords = await user.pullRecords();
  return { ...traffic, user, saves: simulation.saves, phoneStates, serverRecords };
}
