import { getPastDate } from '../support/accounts';
import { getButton, pickDateOrTime } from '../support/app-actions';
import { openUrl, pressButton, selectRadio, selectTab, type TourStop } from './tour-stop';

export const LOGGING_STOPS: TourStop[] = [
  {
    name: 'Today',
    route: '/',
    actions: [selectTab('Today')],
    readyText: 'Grilled salmon',
    sectionTexts: [/^Steps$/, 'from Apple Health', 'Your Path'],
  },
  {
    name: 'Log a symptom',
    route: '/log',
    actions: [pressButton('Log a symptom')],
    readyText: 'How are you feeling?',
  },
  {
    name: 'Note',
    route: '/log',
    actions: [pressButton('Add a note')],
    readyText: 'Anything to remember?',
  },
  {
    name: 'Custom symptom',
    route: '/log',
    actions: [pressButton('Done'), pressButton('Add your own')],
    readyText: 'Your own symptoms',
  },
  {
    name: 'Log a period',
    route: '/log',
    actions: [(page) => getButton(page, 'Cancel').last().click(), selectTab('Period')],
    readyText: 'Log your period',
  },
  {
    name: 'Log weight',
    route: '/log',
    actions: [selectTab('Weight')],
    readyText: 'Log your weight',
  },
  { name: 'Log water', route: '/log', actions: [selectTab('Water')], readyText: 'Add water' },
  {
    name: 'Log a supplement',
    route: '/log',
    actions: [selectTab('Supplement')],
    readyText: 'What did you take?',
  },
  {
    name: 'Log movement',
    route: '/log',
    actions: [selectTab('Movement')],
    readyText: 'How did you move?',
  },
  {
    name: 'Discard changes',
    route: '/log',
    actions: [selectRadio('Yoga'), pressButton('Cancel')],
    readyText: 'Discard your changes?',
  },
  {
    name: 'Edit weight',
    route: '/log',
    actions: [pressButton('Discard'), pressButton(/^Weight,/)],
    readyText: 'Edit weight',
  },
  {
    name: 'Cycles',
    route: '/cycle',
    actions: [pressButton('Cancel'), pressButton(/^Cycle day/)],
    readyText: 'How we predict',
  },
  {
    name: 'Pause',
    route: '/cycle',
    actions: [pressButton(/^Add a pause/)],
    readyText: 'Pause predictions',
  },
  {
    name: 'Edit period',
    route: '/log',
    actions: [pressButton('Cancel'), pressButton(/^Cycle from/)],
    readyText: 'Edit period',
  },
  {
    name: 'Same period',
    route: '/log',
    actions: [
      pressButton('Cancel'),
      openUrl('/log?tab=period'),
      pressButton(/^Start date/),
      (page) => pickDateOrTime(page, getPastDate(6)),
      pressButton('Save'),
    ],
    readyText: 'Is this the same period?',
  },
];
