import type { SongSeed } from '../seedArchive';

export const FOLK_SONGS: readonly SongSeed[] = [
  {
    title: 'Wayfaring Stranger',
    author: 'Traditional',
    notes: 'Last song before midnight, keep it slow.',
    body: `[Verse 1]
I am a [Am]poor wayfaring stranger
While traveling [Dm]through this world of [Am]woe
Yet there’s no sickness, toil or danger
In that bright [Dm]world to [E7]which I [Am]go

[Chorus]
I’m going [F]there to see my [C]father
I’m going [F]there no more to [E7]roam
I’m only [Am]going over Jordan
I’m only [Dm]going [E7]over [Am]home

[Verse 2]
I know dark [Am]clouds will gather round me
I know my [Dm]way is rough and [Am]steep
Yet beauteous fields lie just before me
Where God’s re[Dm]deemed their [E7]vigils [Am]keep`,
  },
  {
    title: 'Midnight Special',
    author: 'Traditional',
    body: `[Verse]
Well, you wake up in the [C]morning, hear the ding-dong [G]ring
You go marching to the [D]table, see the same old [G]thing

[Chorus]
Let the Midnight [C]Special shine a light on [G]me
Let the Midnight [D]Special shine her ever-loving light on [G]me [x2]`,
  },
  {
    title: 'Scarborough Fair',
    author: 'Traditional',
    notes: 'Capo 2. Fingerpick in 3/4.',
    body: `[Intro]
{tab}
e|-----0-----|-----0-----|-----3-----|-----0-----|-----0-----|-----2-----|-----3-----|-----0-----|
B|---1---1---|---1---1---|---0---0---|---1---1---|---1---1---|---3---3---|---0---0---|---1---1---|
G|---------2-|---------2-|---------0-|---------2-|---------0-|---------2-|---------0-|---------2-|
D|-----------|-----------|-----------|-----------|-----------|-0---------|-----------|-----------|
A|-0---------|-0---------|-----------|-0---------|-3---------|-----------|-----------|-0---------|
E|-----------|-----------|-3---------|-----------|-----------|-----------|-3---------|-----------|
{/tab}

[Verse 1]
[Am]Are you going to [G]Scarborough [Am]Fair?
[C]Parsley, [Am]sage, rose[C]ma[D]ry and [Am]thyme
Remember [C]me to one who lives [G]there
[Am]She once [G]was a true love of [Am]mine

[Verse 2]
[Am]Tell her to make me a [G]cambric [Am]shirt
[C]Parsley, [Am]sage, rose[C]ma[D]ry and [Am]thyme
Without any [C]seam or needle[G]work
[Am]Then she’ll [G]be a true love of [Am]mine`,
  },
  {
    title: 'Auld Lang Syne',
    author: 'Robert Burns',
    body: `[Verse 1]
Should [F]auld acquaintance [C]be forgot
And [F]never brought to [Bb]mind?
Should [F]auld acquaintance [C]be forgot
And [Dm]days of [Bb]auld [C7]lang [F]syne?

[Chorus]
For [F]auld lang [C]syne, my dear
For [F]auld lang [Bb]syne
We’ll [F]take a cup o’ [C]kindness yet
For [Dm]auld [Gm7]lang [C7]syne [F]

[Verse 2]
And [F]there’s a hand, my [C]trusty fiere
And [F]gie’s a hand o’ [Bb]thine
And we’ll [F]tak a right gude-[C]willie waught
For [Dm]auld [Gm7]lang [C7]syne [F]`,
  },
  {
    title: 'Simple Gifts',
    author: 'Joseph Brackett',
    body: `[Verse]
’Tis the [G]gift to be simple, ’tis the [Em]gift to be free, ’tis the [Am]gift to come down where we [D7]ought to be
And [G]when we find ourselves in the [Em]place just right, ’twill [D7]be in the valley of [C]love and de[G]light

[Chorus]
[G]When true sim[Em]plicity is gained
To [G]bow and to bend we [D7]shan’t be ashamed
To [G]turn, turn will [Em]be our delight
Till by [D7]turning, turning we [C]come round [G]right`,
  },
  {
    title: 'Amazing Grace',
    author: 'John Newton',
    body: `[Verse 1]
A[A]mazing grace, how [D]sweet the [A]sound
That [F#m]saved a wretch like [E]me
I [A]once was lost, but [D]now am [A]found
Was [F#m]blind, but [E]now I [A]see

[Verse 2]
’Twas [A]grace that taught my [D]heart to [A]fear
And [F#m]grace my fears re[E]lieved
How [A]precious did that [D]grace ap[A]pear
The [F#m]hour I [E]first be[A]lieved

[Verse 3]
Through [A]many dangers, [D]toils and [A]snares
I [F#m]have already [E]come
’Tis [A]grace hath brought me [D]safe thus [A]far
And [F#m]grace will [E]lead me [A]home`,
  },
];
