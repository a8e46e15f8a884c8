import {
  fillField,
  openUrl,
  pressButton,
  selectRadio,
  selectTab,
  type TourStop,
} from './tour-stop';

export const REVIEW_STOPS: TourStop[] = [
  {
    name: 'History',
    route: '/history',
    actions: [openUrl('/history')],
    readyText: 'Grilled salmon',
    sectionTexts: ['from Apple Health'],
  },
  {
    name: 'Month picker',
    route: '/history',
    actions: [pressButton(/Choose a month$/)],
    readyText: 'Go to a month',
  },
  {
    name: 'Patterns',
    route: '/patterns',
    actions: [pressButton('Cancel'), selectTab('Patterns')],
    readyText: 'most logged symptom',
    sectionTexts: ['Your cycles'],
  },
  {
    name: 'Time range',
    route: '/patterns',
    actions: [pressButton(/^Time range/)],
    readyText: 'Time range',
  },
  {
    name: 'Body insights',
    route: '/insights',
    actions: [pressButton('Cancel'), pressButton(/^Body insights/)],
    readyText: 'Cycle to cycle',
    sectionTexts: ['Grams per meal'],
  },
  {
    name: 'Discoveries',
    route: '/discoveries',
    actions: [openUrl('/discoveries')],
    readyText: 'Lately',
  },
  {
    name: 'Evidence',
    route: '/discoveries',
    actions: [pressButton(/most logged symptom/)],
    readyText: 'The evidence',
  },
  {
    name: 'Library recipes',
    route: '/library',
    actions: [openUrl('/library')],
    readyText: 'Berry chia pot',
  },
  {
    name: 'Recipe',
    route: '/recipe/[contentId]',
    actions: [pressButton(/^Berry chia pot/)],
    readyText: 'In one serving',
  },
  {
    name: 'Library lessons',
    route: '/library',
    actions: [
      pressButton('Back'),
      selectRadio('Lessons'),
      fillField('Search the Library', 'Why fibre helps'),
    ],
    readyText: 'Why fibre helps',
  },
  {
    name: 'Lesson',
    route: '/lesson/[contentId]',
    actions: [pressButton(/^Why fibre helps/)],
    readyText: /^Sources?$/,
  },
  {
    name: 'Library favourites',
    route: '/library',
    actions: [pressButton('Back'), fillField('Search the Library', ''), selectRadio('Favourites')],
    readyText: 'No favourites yet',
  },
  {
    name: 'Library routines',
    route: '/library',
    actions: [selectRadio('Routines'), fillField('Search the Library', 'Steady ten')],
    readyText: 'Steady ten',
  },
  {
    name: 'Routine',
    route: '/routine/[contentId]',
    actions: [pressButton(/^Steady ten/)],
    readyText: 'Start routine',
  },
  {
    name: 'Routine timer',
    route: '/routine-timer',
    actions: [pressButton('Start routine')],
    readyText: /^\d+:\d\d$/,
  },
];
