import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';

function describeSharedPlan(t) {
  return {
    icon: UsersRound,
    title: t('account.consequences.sharedPlan.title'),
    message: t('account.consequences.sharedPlan.message'),
  };
}

function describeSoloPlan(t) {
  return {
    icon: Trash2,
    tone: 'error',
    title: t('account.consequences.soloPlan.title'),
    message: t('account.consequences.soloPlan.message'),
  };
}

function describeUnsentEdits(t, unsentCount) {
  if (unsentCount === null) {
    return {
      icon: CloudOff,
      title: t('account.consequences.unknownEdits.title'),
      message: t('account.consequences.unknownEdits.message'),
    };
  }
  if (unsentCount === 0) {
    return {
      icon: CloudCheck,
      title: t('account.consequences.noUnsentEdits.title'),
      message: t('account.consequences.noUnsentEdits.message'),
    };
  }
  return {
    icon: CloudOff,
    tone: 'warning',
    title: t('account.consequences.unsentEdits.title', { count: unsentCount }),
    message: t('account.consequences.unsentEdits.message'),
  };
}

function describeSubscription(t, household, userId) {
  const isSubscriber = Boolean(household?.subscription) && household.subscription.subscriberId === userId;

  // This includes a lapsed subscription whose payment the store is still retrying.
  if (isSubscriber && household.subscription.willRenew) {
    return {
      icon: Sparkles,
      tone: 'warning',
      title: t('account.consequences.ownSubscription.title'),
      message: t('account.consequences.ownSubscription.message'),
    };
  }
  if (household?.entitlement !== 'pro') {
    return {
      icon: Sparkles,
      title: t('account.consequences.noSubscription.title'),
      message: t('account.consequences.noSubscription.message'),
    };
  }
  if (isSubscriber) {
    return {
      icon: Sparkles,
      title: t('account.consequences.canceledSubscription.title'),
      message: t('account.consequences.canceledSubscription.message'),
    };
  }
  return {
    icon: Sparkles,
    title: t('account.consequences.partnerSubscription.title'),
    message: t('account.consequences.partnerSubscription.message'),
  };
}

/**
 * Returns `{ icon, tone?, title, message }` for each effect of `userId` leaving `household`, which may be `null`.
 * `unsentCount` is `null` on a locked phone, which cannot read its outbox.
 */
export function listConsequences(t, { userId, household, unsentCount }) {
  const subscriptionConsequence = describeSubscription(t, household, userId);
  if (!household) return [subscriptionConsequence];
  if (household.memberIds.length === 1) return [describeSoloPlan(t), subscriptionConsequence];
  return [describeSharedPlan(t), describeUnsentEdits(t, unsentCount), subscriptionConsequence];
}
