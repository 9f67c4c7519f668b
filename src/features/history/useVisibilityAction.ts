import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setMatchVisibilityMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { SheetAction } from '@/components/ActionSheet';
import { findUserSide } from '@/components/match/matchSides';
import { showToast } from '@/components/Toast';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchView } from '@/sync';

/** A result that still needs an answer cannot be hidden. */
function canChangeVisibility(match: MatchView, userId: string): boolean {
  if (!match.serverMatch || !findUserSide(match, userId)) return false;
  return match.serverMatch.isHidden || match.status === 'confirmed' || match.status === 'abandoned';
}

/** The menu action that hides `match` from History or shows it again, or false if neither applies. */
export function useVisibilityAction(match: MatchView | undefined): SheetAction | false {
  const { t } = useTranslation('history');
  const user = useCurrentUser();
  const { mutate } = useMutation({
    ...setMatchVisibilityMutation(),
    onSuccess: (_reply, { body }) => showToast(t(body.isHidden ? 'hide.done' : 'show.done')),
  });
  if (!match || !canChangeVisibility(match, user.id)) return false;

  const isHidden = match.serverMatch?.isHidden;
  return {
    label: t(isHidden ? 'show.label' : 'hide.label'),
    description: t(isHidden ? 'show.hint' : 'hide.hint'),
    icon: isHidden ? 'eye-outline' : 'eye-off-outline',
    onPress: () => mutate({ path: { id: match.id }, body: { isHidden: !isHidden } }),
  };
}
