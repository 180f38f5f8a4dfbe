import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { type PublicPage, usePublicPage } from './usePublicPage';

export function PublicPageRow({ page, ...props }: ListRowProps & { page: PublicPage }) {
  const openPage = usePublicPage();
  return (
    <ListRow
      {...props}
      role="link"
      trailing={<Icon icon={ArrowUpRight} size={18} color="onSurfaceVariant" />}
      onPress={() => openPage(page)}
    />
  );
}
