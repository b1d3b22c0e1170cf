import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `failureCount` to answer that many messages with 451. */
export async function startSmtpInbox() {
  const inbox = { messages: [], failureCount: 0 };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const message = await simpleParser(stream);
      if (inbox.failureCount === 0) {
        inbox.messages.push(message);
        return callback();
      }
      inbox.failureCount -= 1;
      return callback(
        Object.assign(new Error("simulated temporary failure"), { responseCode: 451 }),
      );
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  return Object.assign(inbox, {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    listMessagesTo: (address) =>
      inbox.messages.filter((message) => message.to.value[0].address === address),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
