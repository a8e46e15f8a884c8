import type { Page } from '@playwright/test';
import { fillField, openUrl, pressButton, type TourStop } from './tour-stop';

async function includeOptionalSections(page: Page): Promise<void> {
  const checkboxes = await page.getByRole('checkbox', { name: /^(Weight|Meals)$/ }).all();
  for (const checkbox of checkboxes) await checkbox.click();
}

export const PROFILE_STOPS: TourStop[] = [
  {
    name: 'Profile',
    route: '/profile',
    actions: [openUrl('/'), pressButton('Profile')],
    readyText: 'Your care',
  },
  {
    name: 'Doctor report',
    route: '/report',
    actions: [pressButton(/^Doctor report/)],
    readyText: 'What to include',
  },
  {
    name: 'Report preview',
    route: '/report',
    actions: [includeOptionalSections, pressButton('Preview')],
    readyText: 'Average per meal',
  },
  {
    name: 'Lab results',
    route: '/labs',
    actions: [pressButton('Back'), pressButton('Back'), pressButton(/^Lab results/)],
    readyText: 'HbA1c',
  },
  {
    name: 'Edit lab result',
    route: '/lab-result',
    actions: [pressButton(/^HbA1c/)],
    readyText: 'Edit lab result',
  },
  {
    name: 'Supplements',
    route: '/supplements',
    actions: [pressButton('Cancel'), pressButton('Back'), pressButton('Supplements and medicines')],
    readyText: 'Inositol',
  },
  {
    name: 'Edit supplement',
    route: '/supplements',
    actions: [pressButton(/^Inositol/)],
    readyText: 'Edit item',
  },
  {
    name: 'Health data',
    route: '/health-data',
    actions: [pressButton('Cancel'), pressButton('Back'), pressButton(/^Apple Health/)],
    readyText: /^Connect$/,
  },
  {
    name: 'Reminders',
    route: '/reminders',
    actions: [pressButton('Back'), pressButton('Reminders')],
    readyText: 'Daily check-in',
  },
  {
    name: 'Goals',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Goals/)],
    readyText: /^Goals$/,
  },
  {
    name: 'Diet',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Diet/)],
    readyText: /^Diet$/,
  },
  {
    name: 'Activity',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Activity/)],
    readyText: /^Activity$/,
  },
  {
    name: 'Cycle settings',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Cycle settings/)],
    readyText: 'Cycle settings',
  },
  {
    name: 'Hide numbers',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Hide numbers/)],
    readyText: 'Hide calories',
  },
  {
    name: 'Units and appearance',
    route: '/profile/[sectionId]',
    actions: [pressButton('Back'), pressButton(/^Units and appearance/)],
    readyText: 'Kilograms',
  },
  {
    name: 'Import',
    route: '/import',
    actions: [pressButton('Back'), pressButton('Import your history')],
    readyText: 'Bring your history',
  },
  {
    name: 'Export',
    route: '/export',
    actions: [pressButton('Back'), pressButton('Export your data')],
    readyText: 'A complete copy',
  },
  {
    name: 'Licences',
    route: '/licences',
    actions: [pressButton('Back'), pressButton('Licences')],
    readyText: /^Licences$/,
  },
  {
    name: 'Delete account',
    route: '/delete-account',
    actions: [pressButton('Back'), pressButton(/^Delete account/)],
    readyText: 'Delete your account',
  },
  {
    name: 'Confirm deletion',
    route: '/delete-account',
    actions: [fillField('Type DELETE to continue', 'DELETE'), pressButton('Delete my account')],
    readyText: 'Delete everything?',
  },
  {
    name: 'Entries to review',
    route: '/unsynced',
    actions: [openUrl('/unsynced')],
    readyText: 'Nothing left to review',
  },
];
