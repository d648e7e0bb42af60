import { startMailCatcher, type ReceivedMail } from '@/dev/mailCatcher';
import { waitUntil } from '@/dev/wait';

export async function startMailbox() {
  const messages: ReceivedMail[] = [];
  const rejectedRecipients = new Set<string>();
  const catcher = await startMailCatcher((mail) => {
    // The rejection quotes the link, as a spam filter's does.
    if (rejectedRecipients.has(mail.to))
      throw new Error(`Mailbox unavailable (${/http\S+/.exec(mail.text)})`);
    messages.push(mail);
  });
  return {
    ...catcher,
    messages,
    rejectedRecipients,
    /** Waits for a message to `recipient` whose subject or text matches, and removes it from `messages`. */
    async takeMail(recipient: string, pattern = /./): Promise<ReceivedMail> {
      const mail = await waitUntil(`mail to ${recipient} matching ${pattern}`, () =>
        messages.find(({ to, subject, text }) => to === recipient && pattern.test(`${subject}\n${text}`)),
      );
      messages.splice(messages.indexOf(mail), 1);
      return mail;
    },
  };
}
