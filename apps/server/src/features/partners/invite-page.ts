import { formatInviteCode, getInvitePath, INVITE_LIFETIME_DAYS } from '@pcos/core';
import { escape } from 'es-toolkit';
import type { AppLinks } from './app-links';

/** The `scheme` of the app's app.json. */
const APP_SCHEME = 'pcostracker';
const PLAY_STORE_URL = 'https://play.google.com/store/apps/details';

const STYLESHEET = `
  :root { --background: #faf7f2; --text: #1f2a2a; --primary: #0e6b62; --container: #ddf0eb; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111817; --text: #eef2ef; --primary: #6fd3c3; --container: #173c37; }
  }
  body { margin: 0; background: var(--background); color: var(--text); }
  main { max-width: 26rem; margin: auto; padding: 3rem 1.25rem; font: 1rem/1.5 system-ui; }
  h1, .code { font: 500 1.875rem/1.2 Georgia, serif; }
  .code { padding: 1.5rem 0; border-radius: 1.375rem; background: var(--container);
    font-family: ui-monospace, monospace; text-align: center; user-select: all; }
  ol { padding-left: 1.25rem; }
  a { display: block; margin-top: 0.75rem; padding: 0.9rem; border-radius: 2rem; font-weight: 600;
    background: var(--primary); color: var(--background); text-align: center; text-decoration: none; }
  a + a { background: var(--container); color: var(--primary); }`;

function renderLink(label: string, url: string | undefined): string {
  return url === undefined ? '' : `<a href="${escape(url)}">${label}</a>`;
}

function renderInvite(code: string, { appStoreUrl, android }: AppLinks): string {
  const playStoreUrl = android && `${PLAY_STORE_URL}?id=${android.packageName}`;
  return `<h1>You've been invited to PCOS Tracker</h1>
    <p>Someone would like to share part of their cycle with you. Your code is:</p>
    <p class="code">${escape(formatInviteCode(code))}</p>
    <ol>
      <li>Install PCOS Tracker and sign in. It's free for you.</li>
      <li>Choose "I have an invite code" and enter the code.</li>
    </ol>
    <p>The code works once, for ${INVITE_LIFETIME_DAYS} days from when it was made.</p>
    ${renderLink('I already have the app', `${APP_SCHEME}:/${getInvitePath(code)}`)}
    ${renderLink('Get it for iPhone', appStoreUrl)}
    ${renderLink('Get it for Android', playStoreUrl)}`;
}

const INCOMPLETE_LINK_CONTENT = `<h1>This link is incomplete</h1>
  <p>Ask the person who invited you to send it again.</p>`;

/** `code` is `undefined` for a link that holds no well-formed code. */
export function renderInvitePage(code: string | undefined, appLinks: AppLinks): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Your invite</title>
    <style>${STYLESHEET}</style>
  </head>
  <body><main>${code === undefined ? INCOMPLETE_LINK_CONTENT : renderInvite(code, appLinks)}</main></body>
</html>`;
}
