import type { ComponentProps, ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Header } from '@/domain/look/options';
import { hasBanner, ProfileBanner } from './art';
import type { Dress, Ground } from './dress';
import { Identity, Portrait, type HeaderProps } from './identity';
import { cardStyle, CORNER_STYLES } from './look-card';

function Scrim({ dress: { look }, ground }: { dress: Dress; ground: Ground }) {
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: look.colors.card, opacity: ground.scrim },
      ]}
    />
  );
}

/** Words straight on the background, with a plate behind them where that is too busy to read on. */
function OnBackdrop(props: Omit<ComponentProps<typeof Identity>, 'ground'>) {
  const { backdrop, look } = props.dress;
  const identity = <Identity {...props} ground={backdrop} />;
  if (backdrop.scrim === 0) return identity;
  return (
    <View
      className="max-w-full shrink overflow-hidden px-4 py-3"
      style={CORNER_STYLES[look.corner]}
    >
      <Scrim dress={props.dress} ground={backdrop} />
      {identity}
    </View>
  );
}

function Classic(props: HeaderProps) {
  const { look } = props.dress;
  return (
    <>
      <ProfileBanner
        look={look}
        style={{ height: hasBanner(look) ? 168 : 88 }}
      />
      <View className="-mt-20 items-start gap-1 px-4">
        <Portrait {...props} size={124} />
        <OnBackdrop {...props} size={34} />
      </View>
    </>
  );
}

function Centred(props: HeaderProps) {
  const { look } = props.dress;
  return (
    <>
      <ProfileBanner
        look={look}
        style={{ height: hasBanner(look) ? 168 : 116 }}
      />
      <View className="-mt-24 items-center gap-1 px-4">
        <Portrait {...props} size={152} />
        <OnBackdrop {...props} size={36} isCentred />
      </View>
    </>
  );
}

function Poster(props: HeaderProps) {
  const { look, banner } = props.dress;
  return (
    <View className="mx-4 mt-2" style={cardStyle(props.dress)}>
      <View className="overflow-hidden" style={CORNER_STYLES[look.corner]}>
        <ProfileBanner
          look={look}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
        <View
          className="flex-row items-center gap-3 p-3"
          style={{ marginTop: hasBanner(look) ? 188 : 0 }}
        >
          <Scrim dress={props.dress} ground={banner} />
          <Portrait {...props} size={92} />
          <Identity {...props} ground={banner} size={36} />
        </View>
      </View>
    </View>
  );
}

function IdCard(props: HeaderProps) {
  const { look, card } = props.dress;
  return (
    <View className="mx-4 mt-4" style={cardStyle(props.dress)}>
      <View className="overflow-hidden" style={CORNER_STYLES[look.corner]}>
        {hasBanner(look) && (
          <ProfileBanner look={look} style={{ height: 128 }} />
        )}
        <View className="flex-row items-center gap-3 p-3">
          <Portrait {...props} size={112} />
          <Identity {...props} ground={card} size={30} />
        </View>
      </View>
    </View>
  );
}

const PHOTO_PAPER = {
  transform: [{ rotate: '-3deg' }],
  boxShadow: '0 6px 16px #00000030',
};

function Snapshot(props: HeaderProps) {
  const { look, card } = props.dress;
  return (
    <>
      <ProfileBanner look={look} style={{ height: 168 }} />
      <View
        className="-mt-[120px] mb-2 w-56 items-center gap-2 self-center rounded-sm p-3"
        style={{ ...PHOTO_PAPER, backgroundColor: look.colors.card }}
      >
        <Portrait {...props} size={200} />
        <Identity {...props} ground={card} size={30} isCentred />
      </View>
    </>
  );
}

function Masthead(props: HeaderProps) {
  const { look, backdrop } = props.dress;
  return (
    <>
      {hasBanner(look) && <ProfileBanner look={look} style={{ height: 112 }} />}
      <View
        className="mx-4 flex-row items-center justify-between gap-2 py-5"
        style={{ borderBottomWidth: 4, borderColor: backdrop.colors.ink }}
      >
        <OnBackdrop {...props} size={50} />
        <Portrait {...props} size={104} />
      </View>
    </>
  );
}

const LAYOUTS: Record<Header, ComponentType<HeaderProps>> = {
  classic: Classic,
  centred: Centred,
  poster: Poster,
  idCard: IdCard,
  snapshot: Snapshot,
  masthead: Masthead,
};

export function ProfileHeader(props: HeaderProps) {
  const Layout = LAYOUTS[props.dress.look.header];
  return (
    <View>
      <Layout {...props} />
    </View>
  );
}
