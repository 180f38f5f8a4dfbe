import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useDeleteMeMutation, useGetBillingOverviewQuery } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser } from '../../features/base/session/useCurrentUser';
import { ManageSubscriptionButton } from '../../features/billing/components/ManageSubscriptionButton';

export function DeleteAccountScreen() {
  const { email } = useCurrentUser();
  const { data: billing } = useGetBillingOverviewQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [deleteMe, { error, isLoading }] = useDeleteMeMutation();
  const [deleteMessages, setDeleteMessages] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label="Delete my account"
        variant="danger"
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen>
      <Header title="Delete account" subtitle={email} />
      <ScrollBody footer={footer}>
        <Banner
          tone={billing?.subscription ? 'warning' : 'neutral'}
          icon={CreditCard}
          message="Deleting your account doesn’t cancel a subscription. The store keeps billing you until you cancel it there."
        />
        <ListCard>
          <ListRow
            title="Your profile is erased"
            subtitle="Your name, email, photo, location and Q&A questions are deleted, and you leave every room."
            icon={UserX}
          />
          <ListRow
            title="Your rooms get a new host"
            subtitle="Each passes to its longest-standing co-host or member. Empty rooms and direct talks are deleted."
            icon={Crown}
          />
          <ListRow
            title={deleteMessages ? 'Your messages are erased' : 'Your messages stay'}
            subtitle={
              deleteMessages ? 'They disappear for everyone.' : 'They show as from “Deleted user”.'
            }
            icon={MessageCircle}
          />
        </ListCard>
        <ListCard>
          <SwitchRow
            title="Also delete my messages"
            subtitle="With your photos, files, polls and events, in every room."
            value={deleteMessages}
            onChange={setDeleteMessages}
          />
        </ListCard>
        {billing?.subscription && <ManageSubscriptionButton />}
      </ScrollBody>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message={`The account ${email} will be deleted for good. This can’t be undone.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        onConfirm={() => deleteMe({ deleteMessages })}
      />
    </Screen>
  );
}
