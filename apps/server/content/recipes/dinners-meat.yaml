- id: chicken_fajitas
  title: Chicken and black bean fajitas
  summary: Sizzling peppers and chicken, with no packet mix needed.
  illustration: burrito
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Tex-Mex
  isPremium: false
  ingredients:
    - 250 g chicken_breast, cut into thin strips
    - 2 pepper, sliced
    - 1 red_onion, sliced
    - 1 tbsp rapeseed_oil
    - 2 tsp smoked_paprika
    - 1 tsp cumin
    - 0.5 tsp salt
    - 0.5 tin black_beans, drained
    - 1 lime
    - 2 wholemeal_wrap
    - 60 g greek_yoghurt
  steps:
    - Toss the chicken, peppers and onion with the oil, spices and salt.
    - Heat a large frying pan until very hot. Fry the mixture for 8 to 10 minutes, until charred in places and the chicken has no pink inside.
    - Stir in the beans for 2 minutes and squeeze in the lime.
    - Warm the wraps, fill them and add the yoghurt. Eat whatever won't fit with a fork.
  tip: Leave the pan alone for the first two minutes. That is where the smoky flavour comes from.

- id: chicken_curry
  title: Home-style chicken and lentil curry
  summary: A handful of lentils melts into the sauce and thickens it.
  illustration: curry
  minutes: 45
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Pakistani
  isPremium: false
  ingredients:
    - 2 tbsp rapeseed_oil
    - 2 onion, finely chopped
    - 4 clove garlic, crushed
    - 25 g ginger, grated
    - 3 tsp garam_masala
    - 1 tsp turmeric
    - 550 g chicken_thigh, cut into chunks
    - 1 tin chopped_tomatoes
    - 100 g red_lentils, rinsed
    - 450 ml water
    - 1 tsp salt
    - 200 g brown_rice
    - 10 g coriander, chopped
  steps:
    - Heat the oil in a large pan over a medium heat. Fry the onions for 10 minutes, until deep gold.
    - Add the garlic, ginger, spices and chicken, and stir for 4 minutes.
    - Add the tomatoes, lentils, measured water and salt. Cover and simmer for 25 minutes, stirring a few times, until the lentils are soft and the chicken is cooked through.
    - While it simmers, boil the rice in plenty of water for 25 minutes and drain. Serve with the coriander.
  tip: Don't hurry the onions. Their colour decides the flavour of the whole pan.

- id: turkey_meatballs
  title: Turkey meatballs in tomato sauce
  summary: Grated courgette keeps these juicy.
  illustration: pasta
  minutes: 35
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 500 g turkey_mince
    - 1 courgette, grated and squeezed dry
    - 40 g oats
    - 1 egg
    - 2 tsp oregano
    - 0.75 tsp salt
    - 1.5 tbsp olive_oil
    - 3 clove garlic, sliced
    - 2 tin chopped_tomatoes
    - 280 g wholewheat_spaghetti
    - 15 g basil
  steps:
    - Mix the mince, courgette, oats, egg, oregano and salt. Shape into balls the size of a walnut.
    - Brown them in the oil in a wide pan over a medium-high heat for 6 minutes, turning gently.
    - Add the garlic, then the tomatoes. Simmer for 15 minutes, until the meatballs are steaming hot with no pink in the middle.
    - Meanwhile, boil the spaghetti as its packet says. Serve with the meatballs and torn basil.
  tip: The mixture is soft. Wet hands stop it sticking as you roll.

- id: beef_and_broccoli
  title: Black pepper beef and broccoli
  summary: One steak, thinly sliced, goes a long way.
  illustration: meat
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Cantonese
  isPremium: true
  ingredients:
    - 250 g beef_steak, thinly sliced
    - 3 tsp cornflour
    - 2 tbsp soy_sauce
    - 1.5 tbsp rapeseed_oil
    - 350 g broccoli, cut into small florets
    - 3 clove garlic, chopped
    - 1 tsp black_pepper
    - 1 tsp honey
    - 120 ml water
    - 300 g cooked_brown_rice
  steps:
    - Toss the beef with the cornflour and half the soy sauce.
    - Heat the oil in a wok until shimmering. Sear the beef in one layer for 1 minute a side and lift it out.
    - Add the broccoli, garlic and water. Cover and steam for 3 minutes. Heat the rice until steaming.
    - Return the beef with the pepper, honey and remaining soy sauce. Toss for 1 to 2 minutes, until glossy and cooked through, and serve on the rice.
  tip: Slice across the lines in the meat, not along them, and it will be much more tender.

- id: lamb_kofta
  title: Lamb kofta with tabbouleh
  summary: Cinnamon-scented lamb beside a salad that is more herb than grain.
  illustration: flatbread
  minutes: 30
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Lebanese
  isPremium: true
  ingredients:
    - 180 g bulgur_wheat
    - 400 g lamb_mince
    - 1 red_onion, finely grated
    - 2 tsp cumin
    - 0.5 tsp cinnamon
    - 1 tsp salt
    - 60 g parsley, finely chopped
    - 15 g mint, finely chopped
    - 4 tomato, diced
    - 0.5 cucumber, diced
    - 1 lemon
    - 1.5 tbsp olive_oil
    - 150 g greek_yoghurt
  steps:
    - Boil the bulgur for 10 minutes, rinse it cold and drain well. Heat the grill to high.
    - Squeeze the onion dry. Knead it with the lamb, spices and half the salt, and shape into thumb-length sausages.
    - Grill for 10 to 12 minutes, turning, until browned with no pink inside.
    - Toss the bulgur with the herbs, tomatoes, cucumber, oil, remaining salt and the lemon's juice. Serve with the kofta and yoghurt.
  tip: Knead the mince for a full minute, until tacky, and the kofta will hold together without egg.

- id: ginger_pork
  title: Ginger pork with cabbage
  summary: Shogayaki, the Japanese weeknight favourite, with its heap of crisp cabbage.
  illustration: meat
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Japanese
  isPremium: true
  ingredients:
    - 280 g pork_fillet, sliced 5 mm thick
    - 25 g ginger, finely grated
    - 2 tbsp soy_sauce
    - 2 tsp honey
    - 40 ml water
    - 1.5 tbsp rapeseed_oil
    - 1 onion, thinly sliced
    - 250 g cabbage, very finely shredded
    - 300 g cooked_brown_rice
    - 1 tbsp sesame_seeds
  steps:
    - Mix the ginger, soy sauce, honey and water.
    - Heat the oil in a large frying pan over a high heat. Fry the pork for 2 minutes a side and lift it out. Fry the onion for 4 minutes.
    - Return the pork with the sauce and bubble for 2 minutes, until sticky and cooked through.
    - Heat the rice until steaming. Serve with the pork and raw cabbage, and sprinkle with the seeds.
  tip: Five minutes in iced water makes shredded cabbage sweeter and crisper.

- id: lemon_chicken_traybake
  title: Lemon and oregano chicken traybake
  summary: The potatoes and beans soak up the lemony juices.
  illustration: chicken
  minutes: 55
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Greek
  isPremium: false
  ingredients:
    - 700 g new_potatoes, halved
    - 2 red_onion, cut into wedges
    - 4 tbsp olive_oil
    - 2 lemon
    - 3 tsp oregano
    - 4 clove garlic, crushed
    - 1 tsp salt
    - 650 g chicken_thigh
    - 2 tin butter_beans, drained
    - 150 ml water
    - 100 g spinach
  steps:
    - Heat the oven to 200°C (180°C fan). Toss the potatoes and onions with half the oil in a large tin and roast for 15 minutes.
    - Meanwhile, coat the chicken in the remaining oil, the lemons' juice, oregano, garlic and salt.
    - Stir the beans and water into the tin and lay the chicken and its marinade on top. Roast for 30 minutes, until the juices run clear and no pink remains.
    - Lift out the chicken and stir the spinach through the hot vegetables until it wilts.
  tip: For browner chicken, give the tin three minutes under the grill before you add the spinach.
