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

function postPartner(entry) {
  return axios.post(`${getApiUrl(0)}/dev/partners`, entry);
}

/** Provisions a partner without tours. Each user carries its credentials and an `api` client. */
export async function createPartner(
  timeZone,
  { apiUrl = getApiUrl(0), provisionPartner = postPartner } = {},
) {
  const code = `T${randomBytes(4).toString('hex').toUpperCase()}`;
  const partner = { name: 'Atlantic Trails', code, time_zone: timeZone };
  const users = USERS.map((user) => ({ ...user, password: randomBytes(12).toString('base64url') }));
  await provisionPartner({ ...partner, users });

  const today = convertToTimeZone(Date.now(), timeZone).date;
  const [supervisor, guide, secondGuide] = await Promise.all(
    users.map(async ({ username, password }) => {
      const credentials = { partner_code: code, username, password };
      const { user, api } = await createUserClient(credentials, { apiUrl, today });
      return { ...user, ...credentials, api };
    }),
  );
  return { ...partner, today, supervisor, guide, secondGuide };
}
