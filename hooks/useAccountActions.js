import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { ticketListSchema } from '@kapualj/domain/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDialog } from '../context/DialogContext';
import { useReportQueue } from '../context/ReportQueueContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { navigateBack } from '../utils/navigation';
import { showToast } from '../utils/toast';
import { useAction } from './useAction';

const isTicketUsable = ({ status, event }) =>
  status === 'valid' && Date.parse(event.endsAt) > Date.now();

/** Data export, sign-out and account deletion. `pendingAction` names the one in progress. */
export function useAccountActions() {
  const { t } = useTranslation();
  const { api, sharing } = useServices();
  const session = useSession();
  const { showDialog } = useDialog();
  const { unsentCount } = useReportQueue();
  const [actionName, setActionName] = useState(null);

  const createWarning = (key, count) => count > 0 && t(key, { count });
  const confirmAction = ({ paragraphs, ...options }) =>
    showDialog({ ...options, message: paragraphs.filter(Boolean).join('\n\n') });

  const actions = {
    async exportData() {
      const data = await api.sendRequest('/me/export', { schema: z.looseObject({}) });
      await sharing.shareFile({
        fileName: t('more.profile.exportFileName', { date: toCalendarDate(new Date()) }),
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },

    async signOut() {
      const isConfirmed = await confirmAction({
        icon: 'log-out',
        title: t('more.signOut.title'),
        paragraphs: [
          createWarning('more.signOut.unsentWarning', unsentCount),
          t('more.signOut.message'),
        ],
        confirmLabel: t('more.signOut.label'),
        isDestructive: unsentCount > 0,
      });
      if (!isConfirmed) return;
      navigateBack();
      await session.signOut();
      showToast(t('more.signOut.done'));
    },

    async deleteAccount() {
      // Asks the server, since a ticket bought on another device may not be in the cache.
      const { items } = await api.sendRequest('/tickets', { schema: ticketListSchema });
      const isConfirmed = await confirmAction({
        icon: 'trash',
        title: t('more.deletion.title'),
        paragraphs: [
          createWarning('more.deletion.ticketWarning', items.filter(isTicketUsable).length),
          createWarning('more.deletion.unsentWarning', unsentCount),
          t('more.deletion.message'),
        ],
        confirmLabel: t('more.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await session.deleteAccount();
      navigateBack();
      showToast(t('more.deletion.done'));
    },
  };

  const { runAction, isPending, error } = useAction((name) => {
    setActionName(name);
    return actions[name]();
  });
  return { runAction, pendingAction: isPending ? actionName : null, error };
}
