import { linkSettingsSchema, type PartnerLink } from '@pcos/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import {
  pressControl,
  renderApp,
  typeIntoField,
  type AppOptions,
} from '../../../../../test/app/render-app';
import { buildEntitlement, buildPeriod, buildSymptomEntry } from '../../../../../test/factories';
import { buildPartnerLink } from '../../../../../test/partner-factories';

interface SharingOptions extends AppOptions {
  links?: PartnerLink[];
  handlers?: Parameters<typeof createFakeFetch>[0];
}

function renderSharing({ links = [], handlers, services, ...options }: SharingOptions) {
  const fetch = createFakeFetch({ 'GET /v1/partner-links': () => ({ links }), ...handlers });
  return renderApp({
    url: '/sharing',
    entitlements: [buildEntitlement({ kind: 'partner_pass' })],
    services: { fetch, ...services },
    ...options,
  });
}

async function enterNames() {
  await typeIntoField('Their name', 'Mum');
  await typeIntoField('Your name', 'Me');
}

it('opens the Paywall when a free user invites', async () => {
  await renderSharing({ entitlements: [] });

  await pressControl('Invite someone');

  expect(await screen.findByText('Let someone close support you')).toBeOnTheScreen();
});

it('creates an invite with only the switches that were turned on', async () => {
  const createInvite = jest.fn((body: unknown) =>
    buildPartnerLink({ ...linkSettingsSchema.parse(body), status: 'pending' }),
  );
  await renderSharing({
    url: '/sharing/new',
    handlers: { 'POST /v1/partner-links': createInvite },
  });
  await enterNames();
  await pressControl('Symptoms', 'switch');

  await pressControl('Create invite');

  await waitFor(() =>
    expect(createInvite).toHaveBeenCalledWith({
      partnerName: 'Mum',
      ownerName: 'Me',
      shareFields: ['symptoms'],
    }),
  );
});

it('keeps the form and explains when the server refuses an invite', async () => {
  const handlers = { 'POST /v1/partner-links': () => createErrorResponse('partner_limit') };
  await renderSharing({ url: '/sharing/new', handlers });
  await enterNames();

  await pressControl('Create invite');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 3 people/);
  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Mum');
});

it('gives the share sheet the link and the code', async () => {
  const shareText = jest.fn(() => Promise.resolve());
  const link = buildPartnerLink({ status: 'pending' });
  await renderSharing({ url: `/sharing/${link.id}`, links: [link], services: { shareText } });

  await pressControl('Send invite');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/https:\/\/api\.example\.com\/invite\/ACDE2345\n.*ACDE-2345/),
  );
});

it('previews only the shared fields', async () => {
  const link = buildPartnerLink({ shareFields: ['periodDates'] });
  const records = { period: [buildPeriod()], logEntry: [buildSymptomEntry()] };
  await renderSharing({ url: `/sharing/${link.id}`, links: [link], records });

  await pressControl('Preview');

  expect(await screen.findByText('Last started 14 days ago')).toBeOnTheScreen();
  expect(screen.queryByText('Fatigue')).toBeNull();
});

it('shows a field as still shared when turning it off fails', async () => {
  const link = buildPartnerLink({ shareFields: ['symptoms'] });
  await renderSharing({ url: `/sharing/${link.id}`, links: [link] });

  await pressControl('Symptoms', 'switch');

  await screen.findByText(/That change wasn't saved/);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Symptoms' })).toBeChecked());
});

it('lets an owner without an entitlement revoke', async () => {
  const link = buildPartnerLink();
  const links = [link];
  const handlers = { [`DELETE /v1/partner-links/${link.id}`]: () => void links.pop() };
  await renderSharing({ links, handlers, entitlements: [] });
  await pressControl('My partner, On hold, and sees nothing');

  await pressControl('Revoke access');
  await pressControl('Revoke');

  expect(await screen.findByText('Share with someone you trust')).toBeOnTheScreen();
});

it('disables inviting with three partners', async () => {
  await renderSharing({ links: [buildPartnerLink(), buildPartnerLink(), buildPartnerLink()] });

  expect(await screen.findByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

it('lists a partner who left as "Access ended"', async () => {
  await renderSharing({ links: [buildPartnerLink({ status: 'ended' })] });

  expect(await screen.findByRole('button', { name: 'My partner, Access ended' })).toBeOnTheScreen();
});

it('repeats an expired invite with its names and fields', async () => {
  const link = buildPartnerLink({ status: 'expired', shareFields: ['phase'] });
  const createInvite = jest.fn(() => buildPartnerLink({ status: 'pending' }));
  const handlers = { 'POST /v1/partner-links': createInvite };
  await renderSharing({ url: `/sharing/${link.id}`, links: [link], handlers });

  await pressControl('Invite again');

  expect(await screen.findByRole('button', { name: 'Send invite' })).toBeOnTheScreen();
  expect(createInvite).toHaveBeenCalledWith({
    partnerName: 'My partner',
    ownerName: 'Your partner',
    shareFields: ['phase'],
  });
});

it('asks before discarding an edited name', async () => {
  const link = buildPartnerLink();
  await renderSharing({ url: `/sharing/${link.id}`, links: [link] });
  await pressControl('Edit names');
  await typeIntoField('Their name', 'Mum');

  await pressControl('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
