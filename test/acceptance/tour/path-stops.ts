import { fillField, openUrl, pressButton, selectRadio, type TourStop } from './tour-stop';

export const PATH_STOPS: TourStop[] = [
  { name: 'Path', route: '/path', actions: [openUrl('/path')], readyText: "This week's meals" },
  {
    name: 'Daily action',
    route: '/path',
    actions: [pressButton(/, Action/)],
    readyText: 'Mark as done',
  },
  {
    name: 'Swap a meal',
    route: '/path',
    actions: [pressButton('Close'), pressButton('Swap dinner')],
    readyText: 'Swap dinner',
  },
  {
    name: 'Shopping list',
    route: '/plan/shopping',
    actions: [pressButton('Cancel'), pressButton('Shopping list')],
    readyText: /^\d+ of \d+/,
  },
  {
    name: 'Plan',
    route: '/plan',
    actions: [pressButton('Back'), pressButton('Your plan')],
    readyText: 'Read them in any order',
  },
  {
    name: 'Change the plan',
    route: '/plan/adjust',
    actions: [pressButton(/^Change time/)],
    readyText: 'Update my plan',
  },
  {
    name: 'Set-up: eating',
    route: '/plan/setup',
    actions: [pressButton('Back'), pressButton(/^Start a new plan/)],
    readyText: 'ever felt difficult',
  },
  {
    name: 'Set-up: goal',
    route: '/plan/setup',
    actions: [pressButton('Continue')],
    readyText: 'What matters most',
  },
  {
    name: 'Set-up: body',
    route: '/plan/setup',
    actions: [selectRadio('Weight'), pressButton('Continue')],
    readyText: 'Where are you starting?',
    requiredFigure: 'weight',
  },
  {
    name: 'Set-up: time',
    route: '/plan/setup',
    actions: [fillField('Age', '31'), fillField('Height', '168'), pressButton('Continue')],
    readyText: 'How much time',
    requiredFigure: 'weight',
  },
  {
    name: 'Set-up: foods',
    route: '/plan/setup',
    actions: [pressButton('Continue')],
    readyText: 'in your kitchen',
    requiredFigure: 'weight',
  },
  {
    name: 'Set-up: aim',
    route: '/plan/setup',
    actions: [pressButton('Continue')],
    readyText: 'How long is your Path?',
    requiredFigure: 'weight',
  },
];
