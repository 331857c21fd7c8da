import { onlineManager } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AI_TEXT_LIMIT } from '../../contract/ai';
import type { ServerCall } from '../../contract/endpoint';
import { ServerProblem } from '../api/http';
import { serverName } from '../api/serverAddress';
import { useAccount, useAccountKeeper } from '../context/AccountContext';
import { useOverlay } from '../context/OverlayContext';
import { goTo } from '../navigation/go';
import { useOnline } from './useOnline';

interface AiGate {
  /** Every way into an AI feature is disabled while this holds. */
  offline: boolean;
  pro: boolean;
  /**
   * Whether an AI feature may start. It makes no request: a free user gets the Paywall, and before the first
   * call to a server the user is told what it is sent.
   */
  admit: () => Promise<boolean>;
  /** Calls an AI endpoint. It sends nothing for a user whom `admit` has not let in. */
  call: ServerCall;
}

export function useAiGate(): AiGate {
  const { t } = useTranslation();
  const keeper = useAccountKeeper();
  const { confirm } = useOverlay();
  const offline = !useOnline();
  const pro = useAccount().pro.proActive;

  const admit = useCallback(async () => {
    const state = keeper.get();
    if (!state.connection || !state.pro.proActive || state.lapsed) {
      goTo(state.pro.proActive ? 'SignIn' : 'Paywall');
      return false;
    }
    if (!onlineManager.isOnline()) return false;
    if (state.lastAiCallAt !== null) return true;
    const agreed = await confirm({
      title: t('pro.notice.title'),
      message: t('pro.notice.message', {
        limit: AI_TEXT_LIMIT,
        server: serverName(state.connection.server),
      }),
      confirm: t('pro.notice.agree'),
    });
    if (agreed) keeper.actions.markAiCall();
    return agreed;
  }, [confirm, keeper, t]);

  const call = useCallback<ServerCall>(
    async (target, sent) => {
      const state = keeper.get();
      if (!state.connection || !state.pro.proActive || !state.lastAiCallAt) {
        throw new ServerProblem('proRequired');
      }
      keeper.actions.markAiCall();
      return state.connection.call(target, sent);
    },
    [keeper],
  );

  return useMemo(
    () => ({ offline, pro, admit, call }),
    [offline, pro, admit, call],
  );
}
