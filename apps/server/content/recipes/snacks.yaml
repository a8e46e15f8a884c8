- id: crunchy_chickpeas
  title: Crunchy paprika chickpeas
  summary: Five minutes of work, and the oven does the rest.
  illustration: falafel
  minutes: 40
  servingCount: 2
  mealTypes: [snack]
  cuisine: Spanish
  isPremium: true
  ingredients:
    - 1 tin chickpeas, drained and rinsed
    - 1 tbsp olive_oil
    - 1 tsp smoked_paprika
    - 0.25 tsp salt
  steps:
    - Heat the oven to 200°C (180°C fan). Rub the chickpeas very dry in a tea towel.
    - Toss with the oil and salt, and roast on a tray for 30 to 35 minutes, shaking twice, until they rattle.
    - Toss with the paprika while hot. Added any earlier, it would burn.
  tip: They soften in a sealed tub, so eat them on the day or keep the lid ajar.

- id: hummus_and_dippers
  title: Hummus with toasted seeds and dippers
  summary: A shop-bought tub, dressed up enough to sit down for.
  illustration: carrot
  minutes: 5
  servingCount: 1
  mealTypes: [snack]
  cuisine: Middle Eastern
  isPremium: false
  ingredients:
    - 80 g hummus
    - 1 tbsp pumpkin_seeds
    - 0.25 tsp cumin
    - 1 carrot
    - 0.25 cucumber
  steps:
    - Toast the seeds in a dry pan over a medium heat for 2 minutes. Take off the heat and stir in the cumin.
    - Cut the carrot and cucumber into sticks.
    - Spoon the hummus into a bowl, tip the seeds over and dip.
  tip: Carrot sticks stay crisp for three days in a tub of cold water in the fridge.

- id: apple_almond_rounds
  title: Apple rounds with almond butter
  summary: Crisp, creamy and ready before the kettle boils.
  illustration: apple
  minutes: 4
  servingCount: 1
  mealTypes: [snack]
  cuisine: Everyday
  isPremium: false
  ingredients:
    - 1 apple
    - 1.5 tbsp almond_butter
    - 0.25 tsp cinnamon
  steps:
    - Slice the apple across into rounds about as thick as a pencil, and flick out the pips.
    - Spread with the almond butter and dust with the cinnamon.
  tip: To take it with you, sandwich the rounds together so that they don't brown.

- id: chilli_lime_edamame
  title: Chilli and lime edamame
  summary: Warm, salty beans straight from the freezer.
  illustration: beans
  minutes: 7
  servingCount: 1
  mealTypes: [snack]
  cuisine: Japanese
  isPremium: false
  ingredients:
    - 150 g edamame
    - 0.25 tbsp sesame_oil
    - 0.25 tsp chilli_flakes
    - 0.25 lime
    - 0.1 tsp salt
  steps:
    - Boil the edamame for 4 minutes and drain well.
    - Return them to the hot pan and toss with the oil, chilli flakes and salt.
    - Squeeze over the lime and eat with a spoon.
  tip: Edamame in the pod works too. Use twice as much, and pop the beans out with your teeth.

- id: cocoa_date_bites
  title: Cocoa, date and walnut bites
  summary: Fudgy, like the middle of a brownie. Two make a serving.
  illustration: chocolate
  minutes: 15
  servingCount: 6
  mealTypes: [snack]
  cuisine: Everyday
  isPremium: true
  ingredients:
    - 180 g dates
    - 110 g walnuts
    - 3 tbsp cocoa_powder
    - 2 tbsp flaxseed
    - 0.1 tsp salt
    - 15 ml water
  steps:
    - Pulse the walnuts in a food processor until they look like coarse crumbs.
    - Add the dates, cocoa, flaxseed and salt. Blend for 1 minute, adding the water only if the mixture won't hold when pinched.
    - Roll into walnut-sized balls with damp hands. Eat now, or chill for a firmer bite.
  tip: They keep for a week in the fridge. If your dates are dry, soak them in hot water for 5 minutes first.

- id: apricot_seed_mix
  title: Toasted seed and apricot mix
  summary: A trail mix without nuts, to keep in a bag or a desk drawer.
  illustration: seedling
  minutes: 10
  servingCount: 4
  mealTypes: [snack]
  cuisine: Everyday
  isPremium: true
  ingredients:
    - 7 tbsp pumpkin_seeds
    - 6 tbsp sunflower_seeds
    - 100 g dried_apricots, snipped small
    - 0.5 tsp cinnamon
    - 0.1 tsp salt
  steps:
    - Toast the seeds in a wide, dry pan over a medium heat for 4 minutes, stirring, until lightly golden.
    - Tip onto a plate, toss with the cinnamon and salt, and cool for 5 minutes.
    - Mix in the apricots.
  tip: Once completely cold, it keeps in a jar for two weeks.

- id: raspberry_chocolate_yoghurt
  title: Raspberry ripple yoghurt
  summary: Somewhere between a snack and a pudding.
  illustration: strawberry
  minutes: 4
  servingCount: 1
  mealTypes: [snack]
  cuisine: Everyday
  isPremium: true
  ingredients:
    - 130 g greek_yoghurt
    - 80 g raspberries
    - 12 g dark_chocolate
  steps:
    - Crush half the raspberries and drag them through the yoghurt with a fork.
    - Top with the whole berries, then chop or grate the chocolate over.
  tip: A vegetable peeler run down the edge of the bar makes chocolate curls.

- id: cumin_salt_eggs
  title: Boiled eggs with cumin salt
  summary: The way that eggs are sold from market stalls in Marrakesh.
  illustration: fried_egg
  minutes: 12
  servingCount: 1
  mealTypes: [snack]
  cuisine: Moroccan
  isPremium: false
  ingredients:
    - 2 egg
    - 0.5 tsp cumin
    - 0.1 tsp salt
    - 100 g cherry_tomatoes, halved
    - 0.25 tbsp olive_oil
  steps:
    - Lower the eggs into boiling water and simmer for 8 minutes. Cool under the cold tap, then peel.
    - Mix the cumin and salt on a saucer. Dress the tomatoes with the oil.
    - Halve the eggs and dip them in the cumin salt as you eat.
  tip: Hard-boiled eggs keep in their shells in the fridge for a few days.

- id: cottage_cheese_oatcakes
  title: Oatcakes with dill cottage cheese
  summary: Cool, herby and crunchy, for the long stretch before dinner.
  illustration: cheese
  minutes: 5
  servingCount: 1
  mealTypes: [snack]
  cuisine: Scottish
  isPremium: true
  ingredients:
    - 3 oatcakes
    - 100 g cottage_cheese
    - 3 g dill, chopped
    - 0.25 cucumber, thinly sliced
    - 0.1 tsp black_pepper
  steps:
    - Stir the dill and pepper into the cottage cheese.
    - Lay the cucumber on the oatcakes and heap the cheese on top just before eating.
  tip: If you dislike the lumps in cottage cheese, 20 seconds with a stick blender makes it smooth.

- id: avocado_rice_cakes
  title: Avocado and hemp rice cakes
  summary: A use for the half avocado in the fridge door.
  illustration: avocado
  minutes: 4
  servingCount: 1
  mealTypes: [snack]
  cuisine: Everyday
  isPremium: false
  ingredients:
    - 2 rice_cakes
    - 0.5 avocado
    - 0.25 lemon
    - 1 tbsp hemp_seeds
    - 0.1 tsp salt
  steps:
    - Mash the avocado in its skin with the salt and a squeeze of the lemon.
    - Spread it thickly on the rice cakes and press the hemp seeds on top.
  tip: Rice cakes go soft quickly, so carry the topping separately.

- id: lemon_butter_bean_dip
  title: Lemony butter bean dip
  summary: Smoother and milder than hummus, with no sesame in it.
  illustration: lemon
  minutes: 8
  servingCount: 2
  mealTypes: [snack]
  cuisine: Greek
  isPremium: true
  ingredients:
    - 1 tin butter_beans, drained and rinsed
    - 1.5 tbsp olive_oil
    - 0.5 lemon
    - 0.5 tsp oregano
    - 0.25 tsp salt
    - 30 ml water
    - 1 pepper, cut into strips
  steps:
    - Blend the beans, oil, oregano, salt and the lemon's juice for 1 minute.
    - Add the water a little at a time, until the dip is soft enough to scoop.
    - Serve with the pepper strips.
  tip: Leftovers keep for two days in the fridge and make a good sandwich spread.
