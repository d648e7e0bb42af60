import { Socket } from 'node:net';

/** Sends the queries that are started in one tick with one system call, instead of one each. */
export class BatchingSocket extends Socket {
  override write(...writeArguments: unknown[]): boolean {
    this.cork();
    process.nextTick(() => this.uncork());
    return super.write(...(writeArguments as Parameters<Socket['write']>));
  }
}
