import type { Context } from '../context';

const SMTP_TIMEOUT_MS = 10_000;

export async function deliverCode(
  { settings, print }: Context,
  email: string,
  code: string,
  minutes: number,
) {
  if (!settings.SMTP_URL) {
    print(`Sign-in code for ${email}: ${code}`);
    return;
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: settings.MAIL_FROM,
    to: { name: '', address: email },
    subject: `${code} 登录验证码 / Sign-in code`,
    text: [
      `你的登录验证码是 ${code}，${minutes} 分钟内有效。如果不是你本人操作，请忽略这封邮件。`,
      `Your sign-in code is ${code}. It lasts ${minutes} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  });
}
