- id: white_bean_shakshuka
  title: White bean shakshuka
  summary: Eggs poached in spiced tomatoes, with beans to make it a meal.
  illustration: pan
  minutes: 25
  servingCount: 2
  mealTypes: [dinner, lunch]
  cuisine: North African
  isPremium: false
  ingredients:
    - 1.5 tbsp olive_oil
    - 1 onion, sliced
    - 1 pepper, sliced
    - 2 clove garlic, crushed
    - 1 tsp cumin
    - 1 tsp smoked_paprika
    - 1 tin chopped_tomatoes
    - 1 tin cannellini_beans, drained
    - 0.25 tsp salt
    - 4 egg
    - 40 g feta
    - 5 g parsley, chopped
  steps:
    - Heat the oil in a lidded frying pan over a medium heat. Soften the onion and pepper for 7 minutes, then stir in the garlic and spices.
    - Add the tomatoes, beans and salt, and simmer for 6 minutes.
    - Make a hollow for each egg and crack it in. Cover and cook gently for 5 to 7 minutes, until the whites are set.
    - Crumble over the feta and parsley, and serve from the pan.
  tip: The sauce can be made two days ahead. Bring it back to a simmer before the eggs go in.

- id: palak_paneer
  title: Palak paneer with peas
  summary: Golden cheese in a bright green spinach sauce.
  illustration: greens
  minutes: 30
  servingCount: 3
  mealTypes: [dinner]
  cuisine: Indian
  isPremium: true
  ingredients:
    - 150 g brown_rice
    - 400 g spinach
    - 225 g paneer, cubed
    - 1 tbsp rapeseed_oil
    - 1 onion, finely chopped
    - 3 clove garlic, crushed
    - 20 g ginger, grated
    - 2 tsp garam_masala
    - 150 g peas
    - 100 ml water
    - 0.5 tsp salt
    - 0.5 lemon
  steps:
    - Boil the rice in plenty of water for 25 minutes, then drain it.
    - Meanwhile, wilt the spinach in a colander with a kettle of boiling water. Cool it under the tap and blend with the measured water.
    - Fry the paneer in the oil over a medium-high heat for 4 minutes, until golden, and lift it out. Fry the onion for 6 minutes, then the garlic, ginger and garam masala for 1.
    - Add the spinach, peas, paneer and salt. Simmer for 4 minutes, add the lemon's juice and serve with the rice.
  tip: Drop the fried paneer into warm water while you make the sauce and it stays soft.

- id: halloumi_traybake
  title: Halloumi and chickpea traybake
  summary: One tray, ten minutes of chopping and very little washing-up.
  illustration: cheese
  minutes: 40
  servingCount: 3
  mealTypes: [dinner]
  cuisine: Cypriot
  isPremium: false
  ingredients:
    - 2 courgette, thickly sliced
    - 2 pepper, cut into chunks
    - 1 red_onion, cut into wedges
    - 2 tin chickpeas, drained
    - 1.5 tbsp olive_oil
    - 2 tsp oregano
    - 225 g halloumi, sliced
    - 200 g cherry_tomatoes
    - 0.5 lemon
    - 10 g basil
  steps:
    - Heat the oven to 220°C (200°C fan). Toss the courgettes, peppers, onion and chickpeas with the oil and oregano in a large roasting tin.
    - Roast for 20 minutes. Stir in the tomatoes and lay the halloumi on top.
    - Switch to a hot grill for 5 to 7 minutes, until the cheese is golden.
    - Squeeze over the lemon and tear on the basil.
  tip: Halloumi turns rubbery as it cools, so call everyone to the table first.

- id: barley_risotto
  title: Mushroom and leek barley risotto
  summary: Creamy and nutty, and it needs hardly any stirring.
  illustration: bowl
  minutes: 55
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 3 tbsp olive_oil
    - 2 leek, sliced
    - 3 clove garlic, crushed
    - 1 tsp thyme
    - 280 g pearl_barley
    - 1200 ml vegetable_stock, hot
    - 500 g mushrooms, sliced
    - 1 tin cannellini_beans, drained
    - 70 g parmesan, grated
    - 0.5 tsp black_pepper
  steps:
    - Heat half the oil in a large pan over a medium heat. Soften the leeks for 6 minutes, then stir in the garlic, thyme and barley.
    - Add the stock. Simmer with the lid ajar for 35 to 40 minutes, stirring now and then, until the barley is tender. Add water if it looks dry.
    - Meanwhile, fry the mushrooms in the remaining oil over a high heat for 8 minutes, until browned.
    - Stir the mushrooms and beans into the barley and heat for 2 minutes. Beat in the parmesan and pepper.
  tip: To make it vegetarian, use an Italian-style hard cheese made without animal rennet.
