import type { Role } from '@cocuyo/core';
import { runTransaction } from '@cocuyo/server/database/runTransaction';
import type { Dependencies } from '@cocuyo/server/dependencies';
import { hashPassword } from '@cocuyo/server/modules/accounts/passwords';
import type { Actor } from '@cocuyo/server/modules/accounts/sessions';
import type { UserRow } from '@cocuyo/server/modules/accounts/tables';
import { findUserByEmail, insertUser } from '@cocuyo/server/modules/accounts/users';
import accounts from '../../accounts.json';

interface SeedUser {
  name: string;
  email: string;
  phone: string;
  idNumber: string;
  password?: string;
  role?: Role;
  staffVenueId?: string;
}

export const LOGIN_PROFILES = {
  guest: { name: 'Valentina Rojas', phone: '+573005550101', idNumber: '1020304050' },
  staff: { name: 'Andrés Mejía', phone: '+573005550102', idNumber: '1020304051' },
  manager: { name: 'Paula Niño', phone: '+573005550103', idNumber: '1020304052' },
  admin: { name: 'Camilo Duarte', phone: '+573005550104', idNumber: '1020304053' },
};

const OTHER_GUEST_PROFILES = [
  { name: 'Santiago Quintero', email: 'santiago@cocuyo.test' },
  { name: 'Mariana Lozano', email: 'mariana@cocuyo.test' },
  { name: 'Yeison Mosquera', email: 'yeison@cocuyo.test' },
  { name: 'Luisa Cárdenas', email: 'luisa@cocuyo.test' },
];

async function createVerifiedUser(
  { database, clock }: Dependencies,
  { password, ...profile }: SeedUser,
): Promise<UserRow> {
  const now = clock.getNow();
  const passwordHash = password ? await hashPassword(password) : null;
  return runTransaction(database, (transaction) =>
    insertUser(transaction, {
      ...profile,
      passwordHash,
      idType: 'CC',
      language: 'es',
      emailVerifiedAt: now,
      acceptedTermsAt: now,
      createdAt: now,
    }),
  );
}

async function seedUser(dependencies: Dependencies, user: SeedUser): Promise<Actor> {
  const existingUser = await findUserByEmail(dependencies.database, user.email);
  const { id, role, staffVenueId } = existingUser ?? (await createVerifiedUser(dependencies, user));
  return { id, role, staffVenueId, sessionTokenHash: '' };
}

export async function seedLogins(
  dependencies: Dependencies,
  venueId: string,
): Promise<Record<Role, Actor>> {
  function seedLogin(role: Role, staffVenueId?: string): Promise<Actor> {
    return seedUser(dependencies, {
      ...accounts[role],
      ...LOGIN_PROFILES[role],
      role,
      staffVenueId,
    });
  }

  return {
    guest: await seedLogin('guest'),
    staff: await seedLogin('staff', venueId),
    manager: await seedLogin('manager', venueId),
    admin: await seedLogin('admin'),
  };
}

export function seedOtherGuests(dependencies: Dependencies): Promise<Actor[]> {
  return Promise.all(
    OTHER_GUEST_PROFILES.map((profile, index) =>
      seedUser(dependencies, {
        ...profile,
        phone: `+57310555020${index}`,
        idNumber: `103040506${index}`,
      }),
    ),
  );
}
