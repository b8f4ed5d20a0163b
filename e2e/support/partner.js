import { randomBytes } from 'node:crypto';

import axios from 'axios';

import { convertToTimeZone } from '../../lib/domain/timeZone';
import { getApiUrl } from './server';
import { createUserClient } from './userClient';

const USERS = [
  { username: 'ines', display_name: 'Inês Carvalho', role: 'supervisor' },
  { username: 'marta', display_name: 'Marta Reis', role: 'guide' },
  { username: 'tiago', display_name: 'Tiago Melo', role: 'guide' },
];

/** Provisions a partner without tours. Each user carries its credentials and an `api` client. */
export async function createPartner(timeZone) {
  const code = `T${randomBytes(4).toString('hex').toUpperCase()}`;
  const partner = { name: 'Atlantic Trails', code, time_zone: timeZone };
  const users = USERS.map((user) => ({ ...user, password: randomBytes(12).toString('base64url') }));
  await axios.post(`${getApiUrl(0)}/dev/partners`, { ...partner, users });

  const today = convertToTimeZone(Date.now(), timeZone).date;
  const [supervisor, guide, secondGuide] = await Promise.all(
    users.map(async ({ username, password }) => {
      const credentials = { partner_code: code, username, password };
      const { user, api } = await createUserClient(credentials, today);
      return { ...user, ...credentials, api };
    }),
  );
  return { ...partner, today, supervisor, guide, secondGuide };
}
