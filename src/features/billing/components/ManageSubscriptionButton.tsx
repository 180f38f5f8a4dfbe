import { useDependencies } from '../../../app/dependencies';
import { Button } from '../../../components/Button';
import { useToast } from '../../base/toast/useToast';

export function ManageSubscriptionButton() {
  const { billing } = useDependencies().services;
  const toast = useToast();
  return (
    <Button
      label="Manage subscription"
      variant="tonal"
      onPress={() => billing.openSubscriptionSettings().catch(toast.showError)}
    />
  );
}
