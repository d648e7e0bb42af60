import { EqualityFilter, ResultCodeError, type Client, type Entry } from 'ldapts';
import { UnavailableError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';
import { runInDirectory, type DirectoryConfig } from './connection';
import { decryptDirectory, type StoredDirectory } from './queries';

/** The immutable id of an entry in OpenLDAP and in Active Directory. A DN can be renamed or reused. */
const ID_ATTRIBUTES = ['entryUUID', 'objectGUID'];

/** The result codes (RFC 4511) with which directories refuse a wrong password or a locked account. */
const BIND_REFUSAL_CODES = {
  constraintViolation: 19,
  inappropriateAuthentication: 48,
  invalidCredentials: 49,
  unwillingToPerform: 53,
};

interface DirectoryEntry {
  id: string;
  dn: string;
}

function readEntryId(entry: Entry): string {
  const id = ID_ATTRIBUTES.map((attribute) => entry[attribute]).find((value) => Buffer.isBuffer(value));
  if (!id)
    throw new Error(`The service account can read neither ${ID_ATTRIBUTES.join(' nor ')} of the entry`);
  return id.toString('hex');
}

/** Returns at most two entries, which is enough to tell that an address is ambiguous. */
export async function findEntries(
  client: Client,
  config: DirectoryConfig,
  email: string,
): Promise<DirectoryEntry[]> {
  const { searchEntries } = await client.search(config.searchBase, {
    // A filter object sends the value as data, so no character in it acts as filter syntax.
    filter: new EqualityFilter({ attribute: config.mailAttribute, value: email }),
    attributes: ID_ATTRIBUTES,
    explicitBufferAttributes: ID_ATTRIBUTES,
    sizeLimit: 2,
  });
  return searchEntries.map((entry) => ({ id: readEntryId(entry), dn: entry.dn }));
}

async function tryBind(client: Client, dn: string, password: string): Promise<boolean> {
  try {
    await client.bind(dn, password);
    return true;
  } catch (error) {
    if (error instanceof ResultCodeError && Object.values(BIND_REFUSAL_CODES).includes(error.code))
      return false;
    throw error;
  }
}

/** Returns the id of the entry with this address and password, or null. Any other failure is a 503. */
export async function verifyDirectoryPassword(
  { settings, log }: Services,
  directory: StoredDirectory,
  email: string,
  password: string,
): Promise<string | null> {
  // LDAP treats a bind with an empty password as an anonymous bind, and reports success.
  if (password === '') return null;
  const { tenantId } = directory;
  try {
    const config = decryptDirectory(settings, directory);
    return await runInDirectory(config, async (client) => {
      const [entry, secondEntry] = await findEntries(client, config, email);
      if (entry && !secondEntry) return (await tryBind(client, entry.dn, password)) ? entry.id : null;
      if (secondEntry) log.warn({ tenantId }, 'sign-in address matches more than one directory entry');
      // Binds regardless, so that timing does not reveal which addresses the directory has.
      await client.bind(config.bindDn, config.bindPassword);
      return null;
    });
  } catch (error) {
    log.warn({ tenantId, reason: String(error) }, 'directory unavailable');
    throw new UnavailableError(
      'Orrery cannot reach your company directory to check your password. Try again in a moment.',
    );
  }
}
