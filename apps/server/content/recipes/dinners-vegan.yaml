- id: chickpea_coconut_curry
  title: Chickpea, spinach and coconut curry
  summary: A mild, creamy curry made mostly from tins.
  illustration: curry
  minutes: 20
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Indian
  isPremium: false
  ingredients:
    - 1 tbsp rapeseed_oil
    - 1 onion, finely chopped
    - 3 clove garlic, crushed
    - 20 g ginger, grated
    - 3 tsp garam_masala
    - 1 tsp turmeric
    - 2 tin chickpeas, drained
    - 1 tin chopped_tomatoes
    - 300 ml coconut_milk
    - 0.75 tsp salt
    - 200 g spinach
    - 500 g cooked_brown_rice
  steps:
    - Heat the oil in a large pan over a medium-high heat and fry the onion for 4 minutes. Add the garlic, ginger and spices, and stir for 1 minute.
    - Add the chickpeas, tomatoes, coconut milk and salt. Let it bubble, uncovered, for 9 minutes.
    - Stir in the spinach by the handful until it wilts.
    - Heat the rice until steaming and serve the curry over it.
  tip: Freeze leftover coconut milk in an ice cube tray for the next curry.

- id: black_bean_tacos
  title: Charred corn and black bean tacos
  summary: Build your own at the table, with lime slaw and avocado.
  illustration: taco
  minutes: 18
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Mexican
  isPremium: false
  ingredients:
    - 150 g red_cabbage, finely shredded
    - 1 lime
    - 0.5 tsp salt
    - 1 tbsp rapeseed_oil
    - 150 g sweetcorn
    - 1 tin black_beans, drained
    - 1 tsp cumin
    - 1 tsp smoked_paprika
    - 50 ml water
    - 6 corn_tortilla
    - 1 avocado, sliced
  steps:
    - Scrunch the cabbage with the lime's juice and half the salt, and leave it to soften.
    - Heat the oil in a frying pan over a high heat. Fry the sweetcorn for 5 minutes, until blackened in spots. It may spit.
    - Lower the heat. Add the beans, spices, water and remaining salt, and cook for 3 minutes, crushing some beans.
    - Warm the tortillas in a dry pan for 20 seconds a side. Fill with the beans, slaw and avocado.
  tip: Stack the warm tortillas inside a folded tea towel. The steam keeps them bendy.

- id: tofu_broccoli_stir_fry
  title: Ginger tofu and broccoli stir-fry
  summary: Crisp-edged tofu in a glossy sauce, over rice noodles.
  illustration: broccoli
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Chinese
  isPremium: true
  ingredients:
    - 280 g firm_tofu, patted dry and cubed
    - 4 tsp cornflour
    - 1.5 tbsp rapeseed_oil
    - 300 g broccoli, cut into small florets
    - 20 g ginger, cut into matchsticks
    - 2 clove garlic, sliced
    - 2 tbsp tamari
    - 2 tsp maple_syrup
    - 120 ml water
    - 100 g rice_noodles
  steps:
    - Cook or soak the noodles as their packet says. Toss the tofu in three quarters of the cornflour. Mix the rest with the tamari, syrup and half the water.
    - Heat the oil in a wok over a high heat. Fry the tofu for 6 minutes, turning, until golden, then lift it out.
    - Add the broccoli, ginger and garlic. Stir for 1 minute, add the remaining water, cover and steam for 3 minutes.
    - Return the tofu with the sauce and toss for 1 minute, until it thickens. Serve over the noodles.
  tip: Peel the broccoli stalk and slice it thinly. It is the sweetest part.

- id: edamame_fried_rice
  title: Edamame and mushroom fried rice
  summary: Quicker than a takeaway, with most of it from the freezer.
  illustration: rice
  minutes: 15
  servingCount: 2
  mealTypes: [dinner, lunch]
  cuisine: Chinese
  isPremium: false
  ingredients:
    - 1.5 tbsp rapeseed_oil
    - 200 g mushrooms, sliced
    - 1 carrot, finely diced
    - 250 g edamame
    - 2 clove garlic, chopped
    - 350 g cooked_brown_rice
    - 2 tbsp tamari
    - 3 spring_onion, sliced
    - 0.5 tbsp sesame_oil
  steps:
    - Heat the rapeseed oil in a wok over a high heat. Fry the mushrooms and carrot for 4 minutes, until browned.
    - Add the edamame and garlic, and stir-fry for 3 minutes.
    - Crumble in the rice. Press it flat, leave for 1 minute, then toss. Repeat for 4 minutes, until steaming hot throughout.
    - Stir in the tamari, spring onions and sesame oil.
  tip: If you use your own leftover rice, chill it within an hour of cooking, use it within a day and reheat it only once.

- id: lentil_ragu_polenta
  title: Lentil and mushroom ragù on polenta
  summary: It tastes as though it simmered all afternoon.
  illustration: stew
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 2.5 tbsp olive_oil
    - 250 g mushrooms, finely chopped
    - 2 clove garlic, crushed
    - 2 tbsp tomato_puree
    - 1 tsp thyme
    - 1 tin green_lentils, drained
    - 0.5 tin chopped_tomatoes
    - 0.25 tsp salt
    - 500 ml vegetable_stock
    - 110 g polenta
  steps:
    - Heat two thirds of the oil in a wide pan over a high heat. Fry the mushrooms for 5 minutes, until dry and well browned.
    - Stir in the garlic, purée and thyme for 1 minute. Add the lentils, tomatoes and salt, and simmer for 8 minutes.
    - Meanwhile, boil the stock in another pan. Whisk in the polenta in a thin stream and stir over a low heat for 3 to 5 minutes, until thick.
    - Beat the remaining oil into the polenta and serve at once, under the ragù.
  tip: Polenta sets as it waits. A splash of boiling water and a whisk will bring it back.

- id: lentil_pasta_puttanesca
  title: Red lentil pasta puttanesca
  summary: Olives, capers and chilli make a bold sauce while the pasta boils.
  illustration: pasta
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Italian
  isPremium: false
  ingredients:
    - 180 g lentil_pasta
    - 2 tbsp olive_oil
    - 3 clove garlic, sliced
    - 0.5 tsp chilli_flakes
    - 1 tin chopped_tomatoes
    - 60 g olives, halved
    - 1 tbsp capers
    - 1 tsp oregano
    - 60 g rocket
  steps:
    - Put a large pan of water on to boil. Warm the oil, garlic and chilli flakes in a frying pan over a medium heat for 2 minutes, until pale gold.
    - Add the tomatoes, olives, capers and oregano. Simmer for 10 minutes.
    - Meanwhile, boil the pasta for 1 minute less than its packet says. Save a cup of the water and drain.
    - Toss the pasta in the sauce for 1 minute, loosening it with a splash of the water. Top with the rocket.
  tip: Lentil pasta foams and turns soft suddenly, so use a big pan and start tasting early.

- id: smoky_butter_beans
  title: Smoky butter beans with peppers
  summary: Big, soft beans in a paprika sauce, spooned over quinoa.
  illustration: pepper
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Spanish
  isPremium: true
  ingredients:
    - 2.5 tbsp olive_oil
    - 2 pepper, thinly sliced
    - 2 clove garlic, sliced
    - 2 tsp smoked_paprika
    - 250 g cherry_tomatoes, halved
    - 1.5 tin butter_beans, drained
    - 100 ml water
    - 0.5 tsp salt
    - 250 g cooked_quinoa
    - 10 g parsley, chopped
  steps:
    - Heat the oil in a wide pan over a medium-high heat. Fry the peppers for 6 minutes, until soft at the edges.
    - Add the garlic and paprika, stir for 30 seconds, then add the tomatoes, water and salt. Cover and cook for 4 minutes.
    - Squash the tomatoes with a spoon, fold in the beans and simmer for 3 minutes.
    - Heat the quinoa and serve the beans on top, with the parsley.
  tip: Butter beans break easily, so shake the pan instead of stirring once they are in.

- id: peanut_noodles
  title: Peanut and lime noodles with tofu
  summary: The sauce needs only a bowl and a fork.
  illustration: peanuts
  minutes: 18
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Thai
  isPremium: true
  ingredients:
    - 100 g rice_noodles
    - 200 g firm_tofu, patted dry and cubed
    - 0.5 tbsp rapeseed_oil
    - 150 g green_beans, halved
    - 1 pepper, sliced
    - 3 tbsp peanut_butter
    - 1.5 tbsp tamari
    - 1 lime
    - 0.5 tsp chilli_flakes
    - 80 ml water, hot
  steps:
    - Cook or soak the noodles as their packet says, then rinse and drain them.
    - Beat the peanut butter, tamari, chilli flakes and the lime's juice with the hot water until smooth.
    - Heat the oil in a wok over a high heat. Fry the tofu for 4 minutes, add the beans and pepper, and fry for 5 minutes more.
    - Turn off the heat, add the noodles and sauce, and toss until coated.
  tip: The sauce looks split at first. Keep beating and it comes together.

- id: quick_bean_chilli
  title: Two-bean chilli
  summary: A spoonful of cocoa gives this quick chilli its depth.
  illustration: chilli
  minutes: 20
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Tex-Mex
  isPremium: false
  ingredients:
    - 2 tbsp olive_oil
    - 1 onion, finely chopped
    - 2 pepper, diced
    - 3 tsp cumin
    - 2 tsp smoked_paprika
    - 0.5 tsp chilli_flakes
    - 2 tin kidney_beans, drained and rinsed
    - 1 tin black_beans, drained
    - 2 tin chopped_tomatoes
    - 1 tbsp cocoa_powder
    - 0.75 tsp salt
    - 500 g cooked_brown_rice
    - 1 avocado, diced
  steps:
    - Heat the oil in a large, wide pan over a medium-high heat. Fry the onion and peppers for 4 minutes, then stir in the spices.
    - Add the beans, tomatoes, cocoa and salt. Simmer briskly for 11 minutes, stirring so that it doesn't catch.
    - Heat the rice until steaming. Serve with the chilli and avocado.
  tip: The chilli is even better on the second day, and freezes well without the rice and avocado.

- id: herby_chickpea_pilaf
  title: Courgette, chickpea and herb pilaf
  summary: Green with dill and mint, and mild enough for an unsettled stomach.
  illustration: greens
  minutes: 18
  servingCount: 2
  mealTypes: [dinner, lunch]
  cuisine: Persian
  isPremium: true
  ingredients:
    - 2 tbsp olive_oil
    - 2 courgette, diced
    - 1 tsp cumin
    - 0.5 tsp turmeric
    - 1 tin chickpeas, drained
    - 250 g cooked_brown_rice
    - 50 ml water
    - 0.5 tsp salt
    - 15 g dill, chopped
    - 10 g mint, chopped
    - 0.5 lemon
    - 2 tbsp pumpkin_seeds
  steps:
    - Heat the oil in a large frying pan over a high heat. Fry the courgettes for 6 minutes, until golden.
    - Add the spices, chickpeas and salt, and stir for 2 minutes.
    - Add the rice and water, cover, and steam over a medium heat for 3 minutes, until hot throughout.
    - Fork through the herbs and the lemon's juice, and scatter with the seeds.
  tip: Give the courgettes room. In a crowded pan they steam instead of browning.

- id: cauliflower_tahini_bowl
  title: Roast cauliflower and tahini bowl
  summary: Deeply browned cauliflower and chickpeas under a lemony sauce.
  illustration: falafel
  minutes: 35
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Middle Eastern
  isPremium: true
  ingredients:
    - 450 g cauliflower, cut into small florets
    - 1 tin chickpeas, drained and dried
    - 1.5 tbsp olive_oil
    - 2 tsp cumin
    - 0.5 tsp salt
    - 80 g quinoa, rinsed
    - 2 tbsp tahini
    - 0.5 lemon
    - 40 ml water
    - 10 g parsley, chopped
  steps:
    - Heat the oven to 220°C (200°C fan). Toss the cauliflower and chickpeas with the oil, cumin and salt on a large tray.
    - Roast for 25 minutes, turning once, until dark at the tips.
    - Meanwhile, boil the quinoa in plenty of water for 14 minutes. Drain and leave it covered.
    - Stir the tahini with the lemon's juice and the water. Pour it over the quinoa and vegetables, and add the parsley.
  tip: Roast the small inner leaves too. Added for the last 10 minutes, they go crisp.

- id: red_lentil_dal
  title: Red lentil dal with garlic tarka
  summary: Soft lentils, finished with sizzling garlic and cumin.
  illustration: bowl
  minutes: 30
  servingCount: 4
  mealTypes: [dinner, lunch]
  cuisine: Indian
  isPremium: false
  ingredients:
    - 300 g red_lentils, rinsed
    - 1100 ml water
    - 1 tsp turmeric
    - 20 g ginger, grated
    - 200 g brown_rice
    - 3 tbsp rapeseed_oil
    - 4 clove garlic, thinly sliced
    - 2 tsp cumin
    - 0.5 tsp chilli_flakes
    - 3 tomato, chopped
    - 1 tsp salt
    - 0.5 lemon
  steps:
    - Boil the rice in plenty of water for 25 minutes, then drain it.
    - Meanwhile, bring the lentils and the measured water to the boil and skim off the foam. Add the turmeric and ginger, and simmer for 20 minutes, stirring now and then.
    - Heat the oil in a small pan over a medium heat. Fry the garlic for 2 minutes, until golden. Add the cumin, chilli flakes and tomatoes, and cook for 3 minutes.
    - Stir this into the lentils with the salt and the lemon's juice. Serve with the rice.
  tip: Whisk the cooked lentils for half a minute to make the dal silky.

- id: sweet_potato_peanut_stew
  title: Sweet potato and peanut stew
  summary: Rich and gently hot, in the style of Senegalese maafe.
  illustration: sweet_potato
  minutes: 40
  servingCount: 4
  mealTypes: [dinner]
  cuisine: West African
  isPremium: true
  ingredients:
    - 1 tbsp rapeseed_oil
    - 1 onion, chopped
    - 30 g ginger, grated
    - 1 chilli, chopped
    - 2 tbsp tomato_puree
    - 700 g sweet_potato, cut into 2 cm chunks
    - 1 tin chopped_tomatoes
    - 700 ml vegetable_stock
    - 8 tbsp peanut_butter
    - 2 tin kidney_beans, drained and rinsed
    - 150 g kale, shredded
    - 20 g peanuts, chopped
  steps:
    - Heat the oil in a large pan over a medium heat. Soften the onion for 6 minutes, then add the ginger, chilli and purée for 2 minutes.
    - Add the sweet potato, tomatoes and stock. Cover and simmer for 15 minutes.
    - Loosen the peanut butter with a ladle of the hot liquid and stir it in, with the beans and kale.
    - Simmer gently for 7 minutes, until the potato is tender. Top with the peanuts.
  tip: Peanut butter makes the stew stick, so keep the heat low and scrape the bottom of the pan.

- id: aubergine_tagine
  title: Aubergine and apricot tagine
  summary: Melting aubergine with warm spices and a little sweetness.
  illustration: aubergine
  minutes: 45
  servingCount: 4
  mealTypes: [dinner]
  cuisine: Moroccan
  isPremium: true
  ingredients:
    - 4 tbsp olive_oil
    - 2 aubergine, cut into 3 cm chunks
    - 1 onion, sliced
    - 3 clove garlic, crushed
    - 2 tsp cumin
    - 1 tsp cinnamon
    - 1 tin chopped_tomatoes
    - 2 tin chickpeas, drained
    - 80 g dried_apricots, halved
    - 300 ml vegetable_stock
    - 0.5 tsp salt
    - 180 g couscous
    - 30 g almonds
  steps:
    - Heat three quarters of the oil in a casserole over a medium-high heat. Brown the aubergine in two batches, 5 minutes each, and lift it out.
    - Soften the onion in the remaining oil for 4 minutes. Stir in the garlic and spices.
    - Return the aubergine with the tomatoes, chickpeas, apricots, stock and salt. Cover and simmer for 22 minutes.
    - Cover the couscous with boiling water by 1 cm, put a plate on top and leave for 5 minutes. Fluff it up and serve with the tagine and almonds.
  tip: Aubergine is ready when a spoon goes through it with no resistance. If in doubt, give it longer.

- id: tofu_soba_bowl
  title: Tofu soba bowl
  summary: Buckwheat noodles, golden tofu and greens in a miso broth.
  illustration: noodles
  minutes: 20
  servingCount: 2
  mealTypes: [dinner, lunch]
  cuisine: Japanese
  isPremium: false
  ingredients:
    - 130 g soba_noodles
    - 250 g firm_tofu, patted dry and sliced
    - 1 tbsp rapeseed_oil
    - 1 tbsp soy_sauce
    - 700 ml water
    - 15 g ginger, sliced
    - 200 g pak_choi, quartered
    - 100 g edamame
    - 2 tbsp miso
    - 2 spring_onion, sliced
  steps:
    - Boil the noodles for 4 to 5 minutes, rinse well and divide between bowls.
    - Fry the tofu in the oil over a medium-high heat for 3 minutes a side. Turn off the heat and splash in the soy sauce.
    - Boil the measured water with the ginger. Add the edamame and pak choi, and simmer for 4 minutes.
    - Off the heat, dissolve the miso in a ladle of broth and stir it back in. Pour over the noodles and top with the tofu and spring onions.
  tip: Miso loses its aroma when boiled, which is why it goes in last.
