import { createVideoStudy } from '../../src/domain/video/videoStudy';
import type { SongSeed } from '../seedArchive';

export const HOUSE_OF_THE_RISING_SUN: SongSeed = {
  title: 'House of the Rising Sun',
  author: 'Traditional',
  fontSize: 22,
  // The ID is made up: the stand-in player shows its generated clip for any ID.
  videoUrl: 'https://youtu.be/sample_clip',
  videoStudy: {
    ...createVideoStudy(0),
    syncPoints: [0, 9, 39, 69, 99].map((timeSeconds, sectionIndex) => ({
      sectionIndex,
      timeSeconds,
    })),
  },
  body: `[Intro]
{tab}
e|-------0-----|-------0-----|-------2-----|-------1-----|
B|-----1---1---|-----1---1---|-----3---3---|-----1---1---|
G|---2-------2-|---0-------0-|---2-------2-|---2-------2-|
D|-------------|-------------|-0-----------|-3-----------|
A|-0-----------|-3-----------|-------------|-------------|
E|-------------|-------------|-------------|-------------|
{/tab}

[Verse 1]
There [Am]is a [C]house in [D]New Or[F]leans
They [Am]call the [C]Rising [E7]Sun
And it’s [Am]been the [C]ruin of [D]many a poor [F]boy
And [Am]God, I [E7]know I’m [Am]one

[Verse 2]
My [Am]mother [C]was a [D]tai[F]lor
She [Am]sewed my [C]new blue [E7]jeans
My [Am]father [C]was a [D]gambling [F]man
Down [Am]in [E7]New Or[Am]leans

[Verse 3]
Now the [Am]only [C]thing a [D]gambler [F]needs
Is a [Am]suitcase [C]and a [E7]trunk
And the [Am]only [C]time he’s [D]satis[F]fied
Is [Am]when he’s [E7]on a [Am]drunk

[Outro]
[Am] [C] [D] [F] [Am] [E7] [Am(hold)]`,
};
