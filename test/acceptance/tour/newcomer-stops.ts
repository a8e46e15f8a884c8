import { getButton, signIn } from '../support/app-actions';
import { openInviteLink } from '../support/partners';
import {
  fillField,
  NOT_FOUND_ROUTE,
  openUrl,
  pressButton,
  selectRadio,
  selectTab,
  tickCheckbox,
  type TourStop,
} from './tour-stop';

/** Starts signed out, and makes a free account that has no figure to hide. */
export const NEWCOMER_STOPS: TourStop[] = [
  {
    name: 'Unknown link',
    route: NOT_FOUND_ROUTE,
    actions: [openUrl('/no-such-screen')],
    readyText: 'lead anywhere',
  },
  {
    name: 'Privacy notice',
    route: '/privacy',
    actions: [openUrl('/privacy')],
    readyText: 'What we store',
  },
  { name: 'Sign-in', route: '/sign-in', actions: [openUrl('/')], readyText: 'Continue with email' },
  {
    name: 'Email address',
    route: '/sign-in/email',
    actions: [pressButton('Continue with email')],
    readyText: 'Send code',
  },
  {
    name: 'Emailed code',
    route: '/sign-in/email',
    actions: [
      (page) => fillField('Email', `${crypto.randomUUID()}@example.com`)(page),
      pressButton('Send code'),
    ],
    readyText: 'Check your inbox',
  },
  {
    name: 'Onboarding: consent',
    route: '/onboarding',
    actions: [openUrl('/'), (page) => signIn(page, crypto.randomUUID())],
    readyText: 'Your health data is yours',
  },
  {
    name: 'Onboarding: goals',
    route: '/onboarding',
    actions: [tickCheckbox(/^I agree/), pressButton('Continue')],
    readyText: 'like help with',
  },
  {
    name: 'Onboarding: diet',
    route: '/onboarding',
    actions: [pressButton('Continue')],
    readyText: 'like to eat',
  },
  {
    name: 'Onboarding: activity',
    route: '/onboarding',
    actions: [pressButton('Continue')],
    readyText: 'How active',
  },
  {
    name: 'Onboarding: cycle',
    route: '/onboarding',
    actions: [pressButton('Continue')],
    readyText: 'about your cycle',
  },
  {
    name: 'Onboarding: numbers',
    route: '/onboarding',
    actions: [selectRadio('Today'), pressButton('Continue')],
    readyText: 'Make it comfortable',
  },
  {
    name: 'Onboarding: health data',
    route: '/onboarding',
    actions: [pressButton('Continue')],
    readyText: 'sleep and steps?',
  },
  {
    name: 'Today without logs',
    route: '/',
    actions: [pressButton('Start tracking')],
    readyText: 'Logged today',
  },
  {
    name: 'Meal capture without meals',
    route: '/meal/capture',
    actions: [pressButton('Log a meal')],
    readyText: 'No recent meals yet',
  },
  {
    name: 'Locked Path',
    route: '/path',
    actions: [pressButton('Close'), selectTab('Path')],
    readyText: 'Unlock Path',
  },
  {
    name: 'Paywall',
    route: '/paywall',
    actions: [pressButton('Unlock Path')],
    readyText: '14 days free',
  },
  {
    name: 'Locked doctor report',
    route: '/report',
    actions: [openUrl('/report')],
    readyText: 'Walk in prepared',
  },
  {
    name: 'Invite link',
    route: '/invite/[code]',
    actions: [
      openUrl('/profile'),
      pressButton('Sign out'),
      (page) => getButton(page, 'Continue with email').waitFor(),
      (page) => openInviteLink(page, 'ACDE2345'),
    ],
    readyText: "You've been invited",
  },
];
