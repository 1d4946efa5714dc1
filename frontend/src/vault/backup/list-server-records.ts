import type { ServerRecord, VaultServer } from './vault-server';

export async function* listServerRecords(server: VaultServer, token: string): AsyncGenerator<ServerRecord> {
  let afterId: string | null = null;
  do {
    const page: ServerRecord[] = await server.listRecords(token, afterId);
    yield* page;
    afterId = page.at(-1)?.id ?? null;
  } while (afterId !== null);
}
