import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import aubergine from '@lobehub/fluent-emoji-3d/assets/1f346.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import bowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import chicken from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1fad3.webp';
import friedEgg from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import greens from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import mango from '@lobehub/fluent-emoji-3d/assets/1f96d.webp';
import meat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import pan from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pepper from '@lobehub/fluent-emoji-3d/assets/1fad1.webp';
import pitta from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import prawn from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import sweetPotato from '@lobehub/fluent-emoji-3d/assets/1f360.webp';
import sweetcorn from '@lobehub/fluent-emoji-3d/assets/1f33d.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import battery from '@lobehub/fluent-emoji-3d/assets/1f50b.webp';
import bed from '@lobehub/fluent-emoji-3d/assets/1f6cf-fe0f.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import blossom from '@lobehub/fluent-emoji-3d/assets/1f338.webp';
import book from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import bulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import chair from '@lobehub/fluent-emoji-3d/assets/1fa91.webp';
import chart from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import clipboard from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import droplet from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import feather from '@lobehub/fluent-emoji-3d/assets/1fab6.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/1f49c.webp';
import lightning from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import mountain from '@lobehub/fluent-emoji-3d/assets/26f0-fe0f.webp';
import muscle from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import pill from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import shoe from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import speech from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import stopwatch from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import sun from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import tea from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import testTube from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import trolley from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import type { IllustrationName } from '@pcos/core';
import type { Tone } from '../../ui/tokens';

/** Each value is also the props of a Tile. */
export const CONTENT_ARTWORK: Record<IllustrationName, { illustration: number; tone: Tone }> = {
  apple: { illustration: apple, tone: 'menstrual' },
  aubergine: { illustration: aubergine, tone: 'luteal' },
  avocado: { illustration: avocado, tone: 'water' },
  banana: { illustration: banana, tone: 'luteal' },
  beans: { illustration: beans, tone: 'meal' },
  bento: { illustration: bento, tone: 'water' },
  blueberries: { illustration: blueberries, tone: 'luteal' },
  bowl: { illustration: bowl, tone: 'meal' },
  bread: { illustration: bread, tone: 'water' },
  broccoli: { illustration: broccoli, tone: 'meal' },
  burrito: { illustration: burrito, tone: 'primary' },
  carrot: { illustration: carrot, tone: 'primary' },
  cheese: { illustration: cheese, tone: 'water' },
  chicken: { illustration: chicken, tone: 'primary' },
  chilli: { illustration: chilli, tone: 'meal' },
  chocolate: { illustration: chocolate, tone: 'menstrual' },
  coconut: { illustration: coconut, tone: 'water' },
  curry: { illustration: curry, tone: 'luteal' },
  falafel: { illustration: falafel, tone: 'water' },
  fish: { illustration: fish, tone: 'water' },
  flatbread: { illustration: flatbread, tone: 'menstrual' },
  fried_egg: { illustration: friedEgg, tone: 'meal' },
  greens: { illustration: greens, tone: 'luteal' },
  lemon: { illustration: lemon, tone: 'primary' },
  mango: { illustration: mango, tone: 'primary' },
  meat: { illustration: meat, tone: 'meal' },
  noodles: { illustration: noodles, tone: 'menstrual' },
  pan: { illustration: pan, tone: 'meal' },
  pancakes: { illustration: pancakes, tone: 'water' },
  pasta: { illustration: pasta, tone: 'primary' },
  peanuts: { illustration: peanuts, tone: 'luteal' },
  pear: { illustration: pear, tone: 'menstrual' },
  pepper: { illustration: pepper, tone: 'menstrual' },
  pitta: { illustration: pitta, tone: 'primary' },
  prawn: { illustration: prawn, tone: 'water' },
  rice: { illustration: rice, tone: 'luteal' },
  salad: { illustration: salad, tone: 'primary' },
  sandwich: { illustration: sandwich, tone: 'luteal' },
  stew: { illustration: stew, tone: 'menstrual' },
  strawberry: { illustration: strawberry, tone: 'menstrual' },
  sweet_potato: { illustration: sweetPotato, tone: 'meal' },
  sweetcorn: { illustration: sweetcorn, tone: 'water' },
  taco: { illustration: taco, tone: 'luteal' },
  tomato: { illustration: tomato, tone: 'primary' },
  battery: { illustration: battery, tone: 'primary' },
  bed: { illustration: bed, tone: 'luteal' },
  bell: { illustration: bell, tone: 'meal' },
  blossom: { illustration: blossom, tone: 'menstrual' },
  book: { illustration: book, tone: 'water' },
  bulb: { illustration: bulb, tone: 'meal' },
  calendar: { illustration: calendar, tone: 'menstrual' },
  candle: { illustration: candle, tone: 'luteal' },
  chair: { illustration: chair, tone: 'water' },
  chart: { illustration: chart, tone: 'water' },
  clipboard: { illustration: clipboard, tone: 'primary' },
  compass: { illustration: compass, tone: 'primary' },
  droplet: { illustration: droplet, tone: 'water' },
  feather: { illustration: feather, tone: 'primary' },
  heart: { illustration: heart, tone: 'luteal' },
  lightning: { illustration: lightning, tone: 'meal' },
  moon: { illustration: moon, tone: 'luteal' },
  mountain: { illustration: mountain, tone: 'water' },
  muscle: { illustration: muscle, tone: 'luteal' },
  pill: { illustration: pill, tone: 'water' },
  scales: { illustration: scales, tone: 'water' },
  seedling: { illustration: seedling, tone: 'primary' },
  shoe: { illustration: shoe, tone: 'water' },
  sparkles: { illustration: sparkles, tone: 'luteal' },
  speech: { illustration: speech, tone: 'menstrual' },
  stethoscope: { illustration: stethoscope, tone: 'primary' },
  stopwatch: { illustration: stopwatch, tone: 'menstrual' },
  sun: { illustration: sun, tone: 'meal' },
  tea: { illustration: tea, tone: 'menstrual' },
  test_tube: { illustration: testTube, tone: 'luteal' },
  tree: { illustration: tree, tone: 'primary' },
  trolley: { illustration: trolley, tone: 'meal' },
  wave: { illustration: wave, tone: 'water' },
};
