import type { Ports } from '../../server/src/context';
import { createStreamPushGateway } from '../../server/src/push/streamPushGateway';
import { FakePushGateway } from '../FakePushGateway';
import { createLocalEvents } from './localEvents';
import { createMailbox } from './mailbox';
import { createReceiptIssuer } from './receipts';
import { createTimerJobs } from './timerJobs';

/** The ports of the dev server and of route tests. */
export function createStandInPorts(base: Pick<Ports, 'store' | 'clock' | 'logger'>) {
  const events = createLocalEvents();
  const receipts = createReceiptIssuer(base.clock);
  return {
    ...base,
    mailer: createMailbox(base.clock),
    events,
    jobs: createTimerJobs(base.clock),
    push: new FakePushGateway(createStreamPushGateway({ ...base, events })),
    receiptKey: receipts.publicKey,
    issueReceipt: receipts.issue,
  };
}
