import wrap from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import fruit from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import poultry from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import soup from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import nuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import cerealBowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import coldDrink from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import vegetables from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import meat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import berries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import chips from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import milk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import prawn from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import hotDrink from '@lobehub/fluent-emoji-3d/assets/2615.webp';

/** The first match applies, so dishes precede their ingredients. */
const ILLUSTRATIONS: [RegExp, number][] = [
  [/pizza|calzone/i, pizza],
  [/burger/i, burger],
  [/sandwich|toastie|panini|blt/i, sandwich],
  [/wrap|burrito|taco|quesadilla|shawarma/i, wrap],
  [/salad|lettuce|greens|slaw/i, salad],
  [/soup|stew|casserole|\bdal\b|sambar|chilli con|tagine|broth|stock/i, soup],
  [/curry|masala|korma|biryani/i, curry],
  [/noodle|ramen|pho\b|pad thai|chow mein/i, noodles],
  [/pasta|spaghetti|lasagn|macaroni|carbonara/i, pasta],
  [/sushi|nigiri/i, sushi],
  [/porridge|oats|granola|muesli|cereal|yogh?urt/i, cerealBowl],
  [/pancake|waffle|crepe/i, pancakes],
  [/cake|muffin|brownie|pudding|cookie|biscuit/i, cake],
  [/^(dark |milk |white )?chocolate$/i, chocolate],
  [/ice cream|sorbet/i, iceCream],
  [/coffee|\btea\b|latte|cappuccino|espresso/i, hotDrink],
  [/smoothie|juice|shake|\bcola\b/i, coldDrink],
  [/\beggs?\b|omelette|frittata|shakshuka/i, egg],
  [/fish|salmon|tuna|\bcod\b|mackerel|sardine/i, fish],
  [/prawn|shrimp/i, prawn],
  [/chicken|turkey|duck/i, poultry],
  [/steak|beef|pork|lamb/i, meat],
  [/\brice\b|risotto|paella|quinoa|couscous/i, rice],
  [/avocado/i, avocado],
  [/bread|toast|bagel|sourdough/i, bread],
  [/croissant|pastry/i, croissant],
  [/berr(y|ies)/i, berries],
  [/banana/i, banana],
  [/apple|fruit|\bpear\b/i, fruit],
  [/\b(pea|wal|hazel)?nuts?\b|almond/i, nuts],
  [/\boil\b|olives/i, olive],
  [/\bbutter\b|ghee/i, butter],
  [/cheese|cheddar|feta|paneer/i, cheese],
  [/\bmilk\b|kefir/i, milk],
  [/\bchips\b|fries/i, chips],
  [/potato/i, potato],
  [/tomato/i, tomato],
  [/carrot/i, carrot],
  [/broccoli|vegetable|spinach|kale|cabbage|green beans|\bpeas\b/i, vegetables],
  [/beans|lentil|chickpea|hummus/i, beans],
];

export function getFoodIllustration(name = ''): number {
  return ILLUSTRATIONS.find(([pattern]) => pattern.test(name))?.[1] ?? plate;
}
