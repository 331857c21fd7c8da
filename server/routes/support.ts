import { writeToSupport } from '../../contract/support';
import { Problem } from '../problem';
import { proStatusOf } from '../services/billing/proStatus';
import { HOUR, spend, type Limit } from '../services/limits';
import type { Services } from '../services/services';
import { route } from './route';

const messages: Limit = { name: 'support', uses: 10, seconds: HOUR };

async function hasPriority(services: Services, accountId: string) {
  try {
    return (await proStatusOf(services, accountId)).proActive;
  } catch (error) {
    // A subscriber whose store is down is the very person who needs to get through.
    if (error instanceof Problem) return true;
    throw error;
  }
}

export const supportRoutes = [
  route(writeToSupport, async ({ services, caller, body }) => {
    const to = services.settings.SUPPORT_EMAIL;
    if (!to) throw new Problem('notSetUp', { why: 'SUPPORT_EMAIL is not set' });
    await spend(services, messages, caller.email);
    const priority = await hasPriority(services, caller.id);
    // Both kinds are marked, so that a subject typed with the other mark can't pass for it.
    const mark = priority ? '[Priority]' : '[Standard]';
    await services.mailer.send({
      to,
      replyTo: caller.email,
      priority: priority ? 'high' : 'normal',
      subject: `${mark} ${body.subject}`,
      text: `From ${caller.email} (${priority ? 'Pro' : 'free'})\n\n${body.message}`,
    });
    return { priority };
  }),
];
