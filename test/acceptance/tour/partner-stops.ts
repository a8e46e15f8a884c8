import { openUrl, pressButton, type TourStop } from './tour-stop';

export const PARTNER_STOPS: TourStop[] = [
  {
    name: 'Partner sharing',
    route: '/sharing',
    actions: [openUrl('/profile'), pressButton(/^Partner sharing/)],
    readyText: 'My partner',
  },
  {
    name: 'Partner',
    route: '/sharing/[linkId]',
    actions: [pressButton(/^My partner/)],
    readyText: 'Sharing with',
  },
  {
    name: 'Partner names',
    route: '/sharing/[linkId]',
    actions: [pressButton('Edit names')],
    readyText: 'Their name',
  },
  {
    name: 'Revoke access',
    route: '/sharing/[linkId]',
    actions: [pressButton('Cancel'), pressButton('Revoke access')],
    readyText: 'Revoke their access?',
  },
  {
    name: 'New invite',
    route: '/sharing/new',
    actions: [pressButton('Cancel'), pressButton('Back'), pressButton('Invite someone')],
    readyText: 'Create invite',
  },
  {
    name: 'Invite preview',
    route: '/sharing/new',
    actions: [pressButton('Preview')],
    readyText: 'Their view',
  },
  {
    name: 'Partner view',
    route: '/following',
    actions: [
      pressButton('Done'),
      pressButton('Back'),
      pressButton('Back'),
      pressButton(/^Partner view/),
    ],
    readyText: 'Last updated',
  },
  {
    name: 'Stop following',
    route: '/following',
    actions: [pressButton('Stop following')],
    readyText: 'Yes, stop following',
  },
  {
    name: 'Invite code',
    route: '/following/code',
    actions: [pressButton('Cancel'), pressButton('I have an invite code')],
    readyText: 'Enter your invite code',
  },
];
