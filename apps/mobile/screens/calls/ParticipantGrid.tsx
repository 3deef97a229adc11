import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import type { CallView } from '@/services/calls/call-session';
import { VideoView } from './VideoView';

interface TileProps {
  id: string;
  member: { displayName: string | null; avatarUrl: string | null };
  name: string;
  video: MediaStream | null;
  isMuted: boolean;
  isOwn?: boolean;
  note?: string;
}

function Tile({
  member,
  name,
  video,
  isMuted,
  isOwn = false,
  note,
  isSmall,
}: TileProps & { isSmall: boolean }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name} style={styles.tile}>
      {video && !note ? (
        <VideoView stream={video} isMirrored={isOwn} />
      ) : (
        <Avatar member={member} size={isSmall ? 'medium' : 'large'} />
      )}
      {note && (
        <Text variant={isSmall ? 'caption' : 'note'} tone="supporting" centered>
          {note}
        </Text>
      )}
      <View style={[layout.row, styles.name]}>
        {isMuted && (
          <View role="img" accessible aria-label={t('calls.peer.muted')}>
            <Icon name="mic-off" size="small" tone="danger" />
          </View>
        )}
        <Text variant="tag" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
      </View>
    </View>
  );
}

/** Two people stand one above the other; more stand in pairs. */
export function ParticipantGrid({ view: { peers, camera, isMuted } }: { view: CallView }) {
  const { t } = useTranslation();
  const me = useMe();
  const tiles: TileProps[] = [
    ...peers.map(({ participant: { member }, status, problem, ...media }) => ({
      ...media,
      id: member.id,
      member,
      name: member.displayName,
      note: status === 'connected' ? undefined : (problem ?? t(`calls.peer.${status}`)),
    })),
    { id: me.id, member: me, name: t('calls.you'), video: camera, isMuted, isOwn: true },
  ];
  const columns = tiles.length > 2 ? 2 : 1;
  const cell = {
    minWidth: `${100 / columns}%`,
    height: `${100 / Math.ceil(tiles.length / columns)}%`,
  } as const;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.id} style={[styles.cell, cell]}>
          <Tile {...tile} isSmall={tiles.length > 4} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: space.md },
  cell: { flex: 1, padding: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  name: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '90%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.box,
    backgroundColor: colors.floating,
  },
});
