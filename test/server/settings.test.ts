import { describe, expect, it } from 'vitest';

import { readSettings } from '../../server/settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://rackwalk:hunter2@db.example.com/rackwalk',
  PUBLIC_URL: 'https://Racks.Example.com/',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:hunter2@mail.example.com',
  MAIL_FROM: 'Rackwalk <racks@example.com>',
  PHOTO_DIR: 'photos',
};

describe('settings', () => {
  it('default to loopback, no proxy and no SSO', () => {
    const settings = readSettings({ ...COMPLETE, PORT: '', OIDC_ISSUER: '' });

    expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: 0 });
    expect(settings.PUBLIC_URL).toBe('https://racks.example.com');
    expect(settings.OIDC_ISSUER).toBeUndefined();
  });

  it.each(Object.keys(COMPLETE))('name %s when nothing is set', (name) => {
    expect(() => readSettings({})).toThrow(`${name} is not set`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:hunter2@db/rackwalk'],
    ['PUBLIC_URL', 'racks.example.org'],
    ['PUBLIC_URL', 'https://example.com/racks'],
    ['TOKEN_SECRET', 'hunter2'],
    ['SMTP_URL', 'user:hunter2@mail.example.com'],
    ['MAIL_FROM', 'The racks team'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['EXTRA_WEB_ORIGINS', 'https://a.example.com,*'],
    ['OIDC_ISSUER', 'http://localhost.example.com'],
  ])('refuse %s=%s by name, without repeating the value', (name, value) => {
    const read = () => readSettings({ ...COMPLETE, [name]: value });

    expect(read).toThrow(`${name} must`);
    expect(read).not.toThrow(value);
  });

  it('want all three SSO settings once one is given', () => {
    expect(() => readSettings({ ...COMPLETE, OIDC_CLIENT_ID: 'rackwalk' })).toThrow(
      /OIDC_ISSUER is not set\s+OIDC_CLIENT_SECRET is not set/,
    );
  });
});
