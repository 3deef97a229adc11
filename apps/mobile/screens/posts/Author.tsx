import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberSummary } from '@investor-network/contract/members';
import type { RemoteActor } from '@investor-network/contract/posts';
import { sizes } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { openExternalLink } from '@/services/links';

interface Written {
  author: MemberSummary | null;
  remoteActor?: RemoteActor | null;
}

export const authorName = ({ author, remoteActor }: Written) =>
  author?.displayName ?? remoteActor?.handle ?? t('posts.formerMember');

interface AuthorProps {
  of: Written;
  size?: 'small' | 'medium';
  /** The name, with whatever stands beside it. */
  children: ReactNode;
}

/** An author's picture and name, which open their profile here or on their own server. */
export function Author({ of: written, size, children }: AuthorProps) {
  const { author, remoteActor } = written;
  const pictured = author ?? { displayName: remoteActor?.handle.slice(1) ?? null, avatarUrl: null };
  const content = (
    <>
      <Avatar member={pictured} size={size} />
      {children}
    </>
  );
  const open = author
    ? () => openPath(`/members/${author.id}`)
    : remoteActor && (() => openExternalLink(remoteActor.url));
  if (!open) return <View style={[layout.row, styles.author]}>{content}</View>;
  return (
    <Touchable role="link" onPress={open} style={[layout.row, styles.author]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ author: { flex: 1, minHeight: sizes.target } });
