import type { SongSeed } from '../seedArchive';

export const PARLOR_SONGS: readonly SongSeed[] = [
  {
    title: 'Hard Times',
    author: 'Stephen Foster',
    transpose: 2,
    body: `[Verse 1]
Let us [C]pause in life’s pleasures and [F]count its many [C]tears
While we [F]all sup [C]sorrow [G]with the [C]poor
There’s a song that will linger for[F]ever in our [C]ears
Oh, [F]hard times, [C]come a[G]gain no [C]more

[Chorus]
’Tis the song, the sigh of the [F]wea[C]ry
[Am]Hard times, hard times, [D7]come again no [G]more
Many [C]days you have lingered a[F]round my cabin [C]door
Oh, [F]hard times, [C]come a[G]gain no [C]more

[Verse 2]
While we [C]seek mirth and beauty and [F]music light and [C]gay
There are [F]frail forms [C]fainting [G]at the [C]door
Though their voices are silent, their [F]pleading looks will [C]say
Oh, [F]hard times, [C]come a[G]gain no [C]more`,
  },
  {
    title: 'Beautiful Dreamer',
    author: 'Stephen Foster',
    body: `[Verse]
[C]Beautiful dreamer, [Dm]wake unto me
[G7]Starlight and dewdrops are [C]waiting for thee
Sounds of the rude world, [Dm]heard in the day
[G7]Lulled by the moonlight have [C]all passed away

[Bridge]
[G7]Beautiful dreamer, [C]queen of my song
[D7]List while I woo thee with [G7]soft melody
[C]Gone are the cares of [Dm]life’s busy throng
[G7]Beautiful dreamer, a[E7]wake unto [Am]me
[F]Beautiful [C/G]dreamer, a[G7]wake unto [C]me`,
  },
  {
    title: 'Oh! Susanna',
    author: 'Stephen Foster',
    scrollSpeed: 5,
    body: `[Verse]
I [G]come from Alabama with a banjo on my [D7]knee
I’m [G]going to Louisiana, my true love [D7]for to [G]see
It rained all night the day I left, the weather it was [D7]dry
The [G]sun so hot I froze to death, Susanna, [D7]don’t you [G]cry

[Chorus]
[C]Oh, Susanna, oh [G]don’t you cry for [D7]me
For I [G]come from Alabama with a banjo [D7]on my [G]knee`,
  },
  {
    title: 'Wildwood Flower',
    author: 'Maud Irving',
    body: `[Intro]
{tab}
G|-------0---2-|-------------|-------------|-------------|
D|-2---3-------|-----2---3-2-|-0-----2---0-|-------------|
A|-------------|-------------|-------------|-3-----------|
{/tab}

[Verse]
I’ll [C]twine ’mid the ringlets of my [G7]raven black [C]hair
The lilies so pale and the [G7]roses so [C]fair
The myrtle so bright with an [F]emerald [C]hue
And the pale aronatus with [G7]eyes of bright [C]blue`,
  },
  {
    title: 'Danny Boy',
    author: 'Frederic Weatherly',
    body: `[Verse]
Oh Danny [Eb]boy, the [Ebmaj7]pipes, the [Eb7]pipes are [Ab]calling
From glen to [Eb/G]glen, and [Cm7]down the mountain[Fm7]side [Bb7]
The summer’s [Eb]gone, and [Eb7]all the roses [Ab]falling [Adim]
It’s you, it’s [Eb/Bb]you must [Fm7]go and [Bb7]I must [Eb]bide

[Chorus]
But come ye [Cm]back when [Ab]summer’s in the [Eb]meadow
Or when the [Cm]valley’s [Ab]hushed and [F7]white with [Bb7]snow
It’s I’ll be [Eb]here in [Ab]sunshine or in [Eb/G]sha[Cm]dow
Oh Danny [Eb/Bb]boy, oh [Cm7]Danny boy, I [Fm7]love [Bb7]you [Eb]so`,
  },
];
