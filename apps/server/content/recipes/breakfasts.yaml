- id: berry_chia_pot
  title: Berry chia pot
  summary: Stir it together tonight and it sets into a soft, spoonable pudding by morning.
  illustration: blueberries
  minutes: 5
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Everyday
  isPremium: false
  isMadeAhead: true
  ingredients:
    - 3 tbsp chia_seeds
    - 200 ml soya_milk
    - 1 tsp maple_syrup
    - 100 g blueberries
    - 60 g raspberries
    - 2 tbsp hemp_seeds
  steps:
    - Whisk the chia seeds, soya milk and maple syrup in a jar. Leave for 3 minutes, then whisk again to break up any clumps.
    - Crush half the raspberries with a fork and swirl them in.
    - Cover and chill overnight, or for at least 4 hours.
    - Top with the blueberries, the remaining raspberries and the hemp seeds.
  tip: It keeps for three days in the fridge without its topping, so make several jars at once.

- id: apple_overnight_oats
  title: Apple overnight oats
  summary: Grated apple does the sweetening in this take on Bircher muesli.
  illustration: apple
  minutes: 5
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Swiss
  isPremium: false
  isMadeAhead: true
  ingredients:
    - 50 g oats
    - 1 apple
    - 180 ml soya_milk
    - 1 tbsp flaxseed
    - 0.5 tsp cinnamon
    - 15 g walnuts
  steps:
    - Coarsely grate the apple, skin and all, into a jar or bowl.
    - Stir in the oats, soya milk, flaxseed and cinnamon.
    - Cover and chill overnight.
    - In the morning, stir well and crumble the walnuts over the top.
  tip: On a cold day, warm it in the microwave for 90 seconds, stirring halfway.

- id: spinach_feta_omelette
  title: Spinach and feta omelette
  summary: Three eggs folded round salty cheese and greens, with toast alongside.
  illustration: fried_egg
  minutes: 10
  servingCount: 1
  mealTypes: [breakfast, lunch]
  cuisine: Greek
  isPremium: false
  ingredients:
    - 3 egg
    - 0.5 tbsp olive_oil
    - 60 g spinach
    - 30 g feta
    - 0.1 tsp black_pepper
    - 1 slice wholemeal_bread
  steps:
    - Beat the eggs with the pepper. Put the bread on to toast.
    - Heat the oil in a small non-stick frying pan over a medium heat and stir the spinach for 1 minute, until wilted.
    - Pour in the eggs. Draw the edges to the middle for 2 minutes, tilting the pan so that runny egg fills the gaps.
    - Crumble the feta over one half, fold, and cook for 1 minute more, until set. Serve with the toast.
  tip: Feta is salty enough to season the whole omelette, so taste before adding any salt.

- id: turmeric_tofu_scramble
  title: Turmeric tofu scramble
  summary: Golden, savoury and scooped up with warm corn tortillas.
  illustration: pan
  minutes: 15
  servingCount: 2
  mealTypes: [breakfast, lunch]
  cuisine: Everyday
  isPremium: false
  ingredients:
    - 280 g firm_tofu, drained
    - 1 tbsp olive_oil
    - 3 spring_onion, sliced
    - 150 g cherry_tomatoes, halved
    - 0.5 tsp turmeric
    - 0.5 tsp cumin
    - 60 ml soya_milk
    - 80 g spinach
    - 0.25 tsp salt
    - 4 corn_tortilla
  steps:
    - Heat the oil in a frying pan over a medium heat. Cook the spring onions and tomatoes for 3 minutes, until the tomatoes slump.
    - Crumble in the tofu. Add the turmeric, cumin and salt, and fry for 4 minutes.
    - Pour in the soya milk, add the spinach and stir for 2 minutes, until creamy and wilted.
    - Warm the tortillas in a dry pan for 20 seconds a side and serve them with the scramble.
  tip: Leave some of the tofu in large pieces. It stays softer than fine crumbs do.

- id: besan_chilla
  title: Besan chilla with mint yoghurt
  summary: Thin, spiced gram flour pancakes, a weekday breakfast across northern India.
  illustration: flatbread
  minutes: 20
  servingCount: 2
  mealTypes: [breakfast, lunch]
  cuisine: Indian
  isPremium: true
  ingredients:
    - 140 g gram_flour
    - 220 ml water
    - 0.5 red_onion, finely chopped
    - 1 tomato, finely chopped
    - 0.5 chilli, finely chopped
    - 0.5 tsp cumin
    - 0.25 tsp turmeric
    - 0.5 tsp salt
    - 1 tbsp rapeseed_oil
    - 150 g soya_yoghurt
    - 5 g mint, chopped
  steps:
    - Whisk the flour, cumin, turmeric and salt with the water to make a batter like double cream. Stir in the onion, tomato and chilli.
    - Heat a little of the oil in a non-stick frying pan over a medium-high heat. Add a ladle of batter and spread it to about 18 cm across.
    - Cook for 2 minutes, until the top looks dry, then flip and cook for 1 minute. Repeat, to make two pancakes each.
    - Stir the mint into the yoghurt and serve on the side.
  tip: Gram flour tastes bitter until it is cooked through, so keep the pancakes thin.

- id: pear_quinoa_porridge
  title: Pear and ginger quinoa porridge
  summary: A warm bowl with a little bite, made quick by ready-cooked quinoa.
  illustration: pear
  minutes: 10
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Everyday
  isPremium: true
  ingredients:
    - 150 g cooked_quinoa
    - 200 ml soya_milk
    - 1 pear, cored and diced
    - 5 g ginger, finely grated
    - 0.25 tsp cinnamon
    - 1 tbsp flaxseed
    - 1 tbsp pumpkin_seeds
  steps:
    - Put the quinoa, soya milk, ginger, cinnamon and most of the pear in a small pan.
    - Simmer over a medium heat for 6 minutes, stirring often, until the pear is soft.
    - Stir in the flaxseed and leave off the heat for 1 minute to thicken.
    - Top with the pumpkin seeds and the rest of the pear.
  tip: A hard pear is fine here. Dice it small and give it two minutes longer.

- id: peanut_banana_smoothie
  title: Peanut, banana and cocoa smoothie
  summary: For mornings when drinking breakfast is easier than chewing it.
  illustration: banana
  minutes: 5
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Everyday
  isPremium: false
  ingredients:
    - 1 banana
    - 300 ml soya_milk
    - 2 tbsp peanut_butter
    - 1 tbsp cocoa_powder
    - 1 tbsp flaxseed
  steps:
    - Pour the soya milk into a blender first, so that nothing sticks to the blades.
    - Add the banana in pieces, with the peanut butter, cocoa and flaxseed.
    - Blend for 45 seconds, until smooth, and drink soon, as flaxseed thickens when it stands.
  tip: Freeze peeled, overripe bananas in chunks and the smoothie turns out like a milkshake.

- id: black_bean_breakfast_tacos
  title: Black bean and avocado tostadas
  summary: Crisp tortillas spread with warm crushed beans, lime and avocado.
  illustration: avocado
  minutes: 12
  servingCount: 2
  mealTypes: [breakfast, lunch]
  cuisine: Mexican
  isPremium: true
  ingredients:
    - 4 corn_tortilla
    - 1 tin black_beans, drained
    - 1 tbsp olive_oil
    - 1 tsp cumin
    - 60 ml water
    - 1 avocado, sliced
    - 1 tomato, diced
    - 0.5 lime
    - 0.25 tsp salt
  steps:
    - Heat the grill to high. Brush the tortillas with half the oil and grill for 1 to 2 minutes a side, until crisp. Watch them closely.
    - Warm the rest of the oil and the cumin in a pan over a medium heat. Add the beans, water and salt, and simmer for 3 minutes.
    - Crush the beans with a fork and spread them over the tortillas.
    - Top with the avocado and tomato, and squeeze over the lime.
  tip: If you eat eggs, a fried one sits very well on top.

- id: mango_seed_bowl
  title: Mango, lime and toasted seed bowl
  summary: Cold yoghurt, ripe mango and seeds still warm from the pan.
  illustration: mango
  minutes: 7
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Everyday
  isPremium: true
  ingredients:
    - 200 g soya_yoghurt
    - 0.5 mango, peeled and diced
    - 0.25 lime
    - 2 tbsp pumpkin_seeds
    - 1 tbsp sunflower_seeds
    - 1 tbsp chia_seeds
  steps:
    - Toast the pumpkin and sunflower seeds in a dry pan over a medium heat for 3 minutes, shaking it, until they start to pop.
    - Stir the chia seeds into the yoghurt.
    - Squeeze the lime over the mango, pile it on the yoghurt and scatter with the warm seeds.
  tip: Frozen mango works too. Leave a handful in the fridge overnight to thaw.

- id: smoky_beans_on_toast
  title: Smoky beans on toast
  summary: Your own baked beans, ready in little more time than the tinned kind.
  illustration: bread
  minutes: 12
  servingCount: 2
  mealTypes: [breakfast, lunch]
  cuisine: British
  isPremium: false
  ingredients:
    - 1 tin cannellini_beans, drained
    - 1 tbsp olive_oil
    - 1 clove garlic, crushed
    - 3 tbsp tomato_puree
    - 1 tsp smoked_paprika
    - 150 ml water
    - 1 tsp maple_syrup
    - 0.25 tsp salt
    - 4 slice wholemeal_bread
  steps:
    - Warm the oil in a small pan over a medium heat. Add the garlic, tomato purée and paprika, and stir for 2 minutes, until the purée darkens.
    - Add the beans, water, maple syrup and salt. Simmer for 6 minutes, until the sauce clings.
    - Toast the bread and spoon the beans over it.
  tip: Crush a spoonful of the beans against the pan to thicken the sauce.

- id: greek_yoghurt_walnut_bowl
  title: Yoghurt with warm berries and walnuts
  summary: Frozen berries make their own sauce in three minutes.
  illustration: strawberry
  minutes: 6
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Greek
  isPremium: false
  ingredients:
    - 200 g greek_yoghurt
    - 150 g mixed_berries
    - 20 g walnuts, broken
    - 1 tbsp chia_seeds
    - 1 tsp honey
  steps:
    - Put the berries in a small pan over a medium heat and let them bubble for 3 minutes, until juicy and hot through.
    - Take the pan off the heat and stir in the chia seeds and honey. Leave for 2 minutes.
    - Spoon over the yoghurt and finish with the walnuts.
  tip: Make a bigger batch of the berries. They set like a loose jam and keep for four days in the fridge.

- id: cottage_cheese_pancakes
  title: Cottage cheese and oat pancakes
  summary: Tender blender pancakes. Nobody will guess what is in them.
  illustration: pancakes
  minutes: 20
  servingCount: 2
  mealTypes: [breakfast]
  cuisine: American
  isPremium: true
  ingredients:
    - 100 g oats
    - 200 g cottage_cheese
    - 3 egg
    - 1 tsp baking_powder
    - 0.5 tbsp rapeseed_oil
    - 150 g raspberries
    - 2 tsp maple_syrup
  steps:
    - Blend the oats, cottage cheese, eggs and baking powder until smooth. Rest the batter for 3 minutes.
    - Wipe a large non-stick pan with some of the oil and set it over a medium-low heat.
    - Drop in large spoonfuls of batter. Cook for 2 to 3 minutes, until the edges look dry, then turn and cook for 2 minutes. Repeat with the rest.
    - Crush the raspberries with the maple syrup and spoon them over.
  tip: These brown faster than flour pancakes, so resist turning the heat up.

- id: menemen
  title: Menemen
  summary: Eggs barely scrambled into sweet peppers and tomatoes, with pitta for mopping.
  illustration: pepper
  minutes: 20
  servingCount: 2
  mealTypes: [breakfast, lunch]
  cuisine: Turkish
  isPremium: true
  ingredients:
    - 1.5 tbsp olive_oil
    - 1 pepper, finely diced
    - 3 tomato, chopped
    - 0.5 tsp chilli_flakes
    - 0.25 tsp salt
    - 4 egg
    - 5 g parsley, chopped
    - 2 wholemeal_pitta
  steps:
    - Heat the oil in a frying pan over a medium heat and soften the pepper for 5 minutes.
    - Add the tomatoes, chilli flakes and salt. Cook for 7 minutes, until thick and no longer watery.
    - Lower the heat and crack in the eggs. Stir slowly for 3 minutes, until just set, leaving streaks of white and yellow.
    - Scatter with the parsley and serve with the pittas, toasted.
  tip: In winter, half a tin of tomatoes has more flavour than fresh ones.

- id: smoked_salmon_eggs
  title: Smoked salmon and dill eggs on rye
  summary: Slow, soft scrambled eggs that make a weekday feel like Sunday.
  illustration: fish
  minutes: 10
  servingCount: 1
  mealTypes: [breakfast]
  cuisine: Scandinavian
  isPremium: true
  ingredients:
    - 2 egg
    - 5 g butter
    - 50 g smoked_salmon
    - 3 g dill, chopped
    - 2 slice rye_bread
    - 20 g watercress
    - 0.1 tsp black_pepper
  steps:
    - Toast the bread. Beat the eggs with the pepper.
    - Melt the butter in a small pan over a low heat. Add the eggs and stir for 3 to 4 minutes, until softly set.
    - Fold in the dill and pile onto the toast, with the salmon and watercress.
  tip: If you are pregnant or could be, stir the salmon into the pan and cook until it is steaming hot.
