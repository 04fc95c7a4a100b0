import { createTonePlayer } from './create-tone-player';

const mockPlayers = new Set<{ loop: boolean; isPlaying: boolean }>();

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer() {
    const player = {
      loop: false,
      isPlaying: false,
      play: () => (player.isPlaying = true),
      pause: () => (player.isPlaying = false),
      release: () => mockPlayers.delete(player),
    };
    mockPlayers.add(player);
    return player;
  },
}));

beforeEach(() => mockPlayers.clear());

test('loops only the latest tone', async () => {
  const tonePlayer = createTonePlayer();
  await tonePlayer.play('t1');
  await Promise.all([tonePlayer.play('t2'), tonePlayer.play('t3')]);
  expect([...mockPlayers]).toMatchObject([{ loop: true, isPlaying: true }]);
});

test('stays silent when stop is called while play is starting', async () => {
  const tonePlayer = createTonePlayer();
  const playing = tonePlayer.play('t1');
  tonePlayer.stop();
  await playing;
  expect([...mockPlayers]).toEqual([]);
});
