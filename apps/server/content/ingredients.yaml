# One entry for each thing that a recipe can use. docs/content.md describes the fields.

- id: apple
  name: Apples
  foodId: apple
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 150
  origin: plant
  allergens: []

- id: aubergine
  name: Aubergine
  foodId: usda_11209
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 280
  origin: plant
  allergens: []
  foodGroups: [aubergine]

- id: avocado
  name: Avocado
  foodId: avocado
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 140
  origin: plant
  allergens: []
  foodGroups: [avocado]

- id: banana
  name: Bananas
  foodId: banana
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 110
  origin: plant
  allergens: []

- id: basil
  name: Fresh basil
  foodId: basil
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: beetroot
  name: Cooked beetroot, not in vinegar
  foodId: beetroot
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: blueberries
  name: Blueberries
  foodId: blueberries
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: broccoli
  name: Broccoli
  foodId: usda_11090
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: cabbage
  name: Sweetheart cabbage
  foodId: raw_cabbage
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: carrot
  name: Carrots
  foodId: carrot
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 80
  origin: plant
  allergens: []

- id: cauliflower
  name: Cauliflower
  foodId: usda_11135
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: celery
  name: Celery sticks
  foodId: celery
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 45
  origin: plant
  allergens: [celery]

- id: cherry_tomatoes
  name: Cherry tomatoes
  foodId: cherry_tomatoes
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [tomatoes]

- id: chilli
  name: Fresh chilli
  foodId: chilli_pepper
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 12
  origin: plant
  allergens: []
  foodGroups: [chilli]

- id: coriander
  name: Fresh coriander
  foodId: coriander
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [coriander]

- id: courgette
  name: Courgettes
  foodId: usda_11477
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 200
  origin: plant
  allergens: []

- id: cucumber
  name: Cucumber
  foodId: cucumber
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 320
  origin: plant
  allergens: []

- id: dill
  name: Fresh dill
  foodId: usda_02045
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: garlic
  name: Garlic
  foodId: garlic
  aisle: fruit_and_vegetables
  unit: clove
  gramsPerUnit: 4
  origin: plant
  allergens: []
  foodGroups: [onion_and_garlic]

- id: ginger
  name: Fresh ginger
  foodId: ginger
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: green_beans
  name: Green beans
  foodId: usda_11052
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: kale
  name: Kale
  foodId: usda_11233
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: leek
  name: Leeks
  foodId: usda_11246
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 130
  origin: plant
  allergens: []
  foodGroups: [onion_and_garlic]

- id: lemon
  name: Lemons
  foodId: lemon_juice
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 45
  origin: plant
  allergens: []

- id: lime
  name: Limes
  foodId: lime_juice
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 30
  origin: plant
  allergens: []

- id: mango
  name: Mango
  foodId: mango
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 220
  origin: plant
  allergens: []

- id: mint
  name: Fresh mint
  foodId: mint
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: mushrooms
  name: Chestnut mushrooms
  foodId: usda_11260
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [mushrooms]

- id: new_potatoes
  name: New potatoes
  foodId: usda_11352
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: onion
  name: Onions
  foodId: onion
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 140
  origin: plant
  allergens: []
  foodGroups: [onion_and_garlic]

- id: pak_choi
  name: Pak choi
  foodId: usda_11116
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: parsley
  name: Fresh parsley
  foodId: parsley
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: pear
  name: Pears
  foodId: pear
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 160
  origin: plant
  allergens: []

- id: pepper
  name: Red peppers
  foodId: bell_pepper
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 140
  origin: plant
  allergens: []
  foodGroups: [peppers]

- id: raspberries
  name: Raspberries
  foodId: raspberries
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: red_cabbage
  name: Red cabbage
  foodId: red_cabbage
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: red_onion
  name: Red onions
  foodId: onion
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 120
  origin: plant
  allergens: []
  foodGroups: [onion_and_garlic]

- id: rocket
  name: Rocket
  foodId: rocket
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: spinach
  name: Baby spinach
  foodId: spinach
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: spring_onion
  name: Spring onions
  foodId: spring_onion
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 15
  origin: plant
  allergens: []
  foodGroups: [onion_and_garlic]

- id: sweet_potato
  name: Sweet potatoes
  foodId: usda_11507
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: tomato
  name: Tomatoes
  foodId: tomato
  aisle: fruit_and_vegetables
  unit: whole
  gramsPerUnit: 100
  origin: plant
  allergens: []
  foodGroups: [tomatoes]

- id: watercress
  name: Watercress
  foodId: watercress
  aisle: fruit_and_vegetables
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: beef_steak
  name: Sirloin steak
  foodId: usda_23611
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [red_meat]
  labelAdvice: For a halal meal, buy halal-certified meat.

- id: chicken_breast
  name: Chicken breast
  foodId: usda_05062
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [poultry]
  labelAdvice: For a halal meal, buy halal-certified meat.

- id: chicken_thigh
  name: Boneless, skinless chicken thighs
  foodId: usda_05096
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [poultry]
  labelAdvice: For a halal meal, buy halal-certified meat.

- id: cod
  name: Skinless cod fillets
  foodId: usda_15015
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: seafood
  allergens: [fish]

- id: lamb_mince
  name: Lamb mince
  foodId: usda_17224
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [red_meat]
  labelAdvice: For a halal meal, buy halal-certified meat.

- id: pork_fillet
  name: Pork fillet
  foodId: usda_10060
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [pork, red_meat]

- id: prawns
  name: Raw peeled king prawns
  foodId: usda_15270
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: seafood
  allergens: [crustaceans, sulphites]

- id: salmon
  name: Salmon fillets
  foodId: raw_salmon
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: seafood
  allergens: [fish]

- id: smoked_haddock
  name: Skinless smoked haddock
  foodId: smoked_haddock
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: seafood
  allergens: [fish]

- id: smoked_salmon
  name: Smoked salmon
  foodId: smoked_salmon
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: seafood
  allergens: [fish]

- id: turkey_mince
  name: Turkey thigh mince
  foodId: usda_05665
  aisle: meat_and_fish
  unit: g
  gramsPerUnit: 1
  origin: meat
  allergens: []
  foodGroups: [poultry]
  labelAdvice: For a halal meal, buy halal-certified meat.

- id: butter
  name: Butter
  foodId: butter
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]

- id: cottage_cheese
  name: Cottage cheese
  foodId: cottage_cheese
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]
  labelAdvice: For a vegetarian or halal meal, choose cheese made without animal rennet.

- id: egg
  name: Eggs
  foodId: raw_egg
  aisle: chilled
  unit: whole
  gramsPerUnit: 50
  origin: animal_product
  allergens: [eggs]

- id: feta
  name: Feta
  foodId: feta
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]
  labelAdvice: For a vegetarian or halal meal, choose cheese made without animal rennet.

- id: firm_tofu
  name: Extra-firm tofu
  foodId: extra_firm_tofu
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [soya]

- id: greek_yoghurt
  name: Greek yoghurt
  foodId: greek_yogurt
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]

- id: halloumi
  name: Halloumi
  foodId: halloumi
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]
  labelAdvice: For a vegetarian or halal meal, choose cheese made without animal rennet.

- id: hummus
  name: Hummus
  foodId: hummus
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [sesame]
  foodGroups: [pulses, onion_and_garlic]

- id: paneer
  name: Paneer
  foodId: paneer
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]

- id: parmesan
  name: Parmesan
  foodId: parmesan
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk]
  excludedDiets: [vegetarian, pescatarian, halal]
  labelAdvice: Parmesan is always made with animal rennet.

- id: soya_milk
  name: Unsweetened soya milk
  foodId: soya_milk
  aisle: chilled
  unit: ml
  gramsPerUnit: 1
  origin: plant
  allergens: [soya]

- id: soya_yoghurt
  name: Plain soya yoghurt
  foodId: soya_yogurt
  aisle: chilled
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [soya]

- id: corn_tortilla
  name: Small gluten-free corn tortillas
  foodId: corn_tortilla
  aisle: bakery
  unit: whole
  gramsPerUnit: 26
  origin: plant
  allergens: []
  labelAdvice: Many corn tortillas contain wheat, so look for ones made only from maize.

- id: oatcakes
  name: Oatcakes
  foodId: oatcakes
  aisle: bakery
  unit: whole
  gramsPerUnit: 10
  origin: plant
  allergens: [gluten]

- id: rice_cakes
  name: Plain rice cakes
  foodId: rice_cakes
  aisle: bakery
  unit: whole
  gramsPerUnit: 9
  origin: plant
  allergens: []

- id: rye_bread
  name: Rye bread
  foodId: rye_bread
  aisle: bakery
  unit: slice
  gramsPerUnit: 45
  origin: plant
  allergens: [gluten, sesame]

- id: wholemeal_bread
  name: Wholemeal bread
  foodId: wholegrain_bread
  aisle: bakery
  unit: slice
  gramsPerUnit: 40
  origin: plant
  allergens: [gluten, soya]

- id: wholemeal_pitta
  name: Wholemeal pittas
  foodId: wholemeal_pitta
  aisle: bakery
  unit: whole
  gramsPerUnit: 60
  origin: plant
  allergens: [gluten]

- id: wholemeal_wrap
  name: Wholemeal wraps
  foodId: wholemeal_tortilla
  aisle: bakery
  unit: whole
  gramsPerUnit: 62
  origin: plant
  allergens: [gluten]

- id: almond_butter
  name: Almond butter
  foodId: almond_butter
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 16
  origin: plant
  allergens: [tree_nuts, peanuts]

- id: black_beans
  name: Black beans (400g tin)
  foodId: black_beans
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 240
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: butter_beans
  name: Butter beans (400g tin)
  foodId: butter_beans
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 240
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: cannellini_beans
  name: Cannellini beans (400g tin)
  foodId: cannellini_beans
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 240
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: capers
  name: Capers
  foodId: capers
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 9
  origin: plant
  allergens: [sulphites]

- id: chickpeas
  name: Chickpeas (400g tin)
  foodId: chickpeas
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 240
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: chopped_tomatoes
  name: Chopped tomatoes (400g tin)
  foodId: tinned_tomatoes
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 400
  origin: plant
  allergens: []
  foodGroups: [tomatoes]

- id: coconut_milk
  name: Tinned coconut milk
  foodId: coconut_milk
  aisle: tins_and_jars
  unit: ml
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [coconut]

- id: dijon_mustard
  name: Dijon mustard
  foodId: mustard
  aisle: tins_and_jars
  unit: tsp
  gramsPerUnit: 5
  origin: plant
  allergens: [mustard, sulphites]
  excludedDiets: [halal]
  labelAdvice: Dijon mustard is often made with wine.

- id: green_lentils
  name: Green lentils (400g tin)
  foodId: lentils
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 250
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: honey
  name: Honey
  foodId: honey
  aisle: tins_and_jars
  unit: tsp
  gramsPerUnit: 7
  origin: animal_product
  allergens: []

- id: kidney_beans
  name: Kidney beans (400g tin)
  foodId: kidney_beans
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 240
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: maple_syrup
  name: Maple syrup
  foodId: maple_syrup
  aisle: tins_and_jars
  unit: tsp
  gramsPerUnit: 7
  origin: plant
  allergens: []

- id: miso
  name: White miso paste
  foodId: miso
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 17
  origin: plant
  allergens: [soya, gluten]
  excludedDiets: [halal]
  labelAdvice: Miso can contain barley and added alcohol.

- id: olives
  name: Pitted black olives
  foodId: black_olives
  aisle: tins_and_jars
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [olives]

- id: peanut_butter
  name: Peanut butter
  foodId: peanut_butter
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 16
  origin: plant
  allergens: [peanuts, tree_nuts]

- id: sardines
  name: Sardines in oil (120g tin)
  foodId: sardines
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 90
  origin: seafood
  allergens: [fish]

- id: tahini
  name: Tahini
  foodId: tahini
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 15
  origin: plant
  allergens: [sesame]

- id: tomato_puree
  name: Tomato purée
  foodId: tomato_puree
  aisle: tins_and_jars
  unit: tbsp
  gramsPerUnit: 16
  origin: plant
  allergens: []
  foodGroups: [tomatoes]

- id: tuna
  name: Tuna in spring water (145g tin)
  foodId: tuna
  aisle: tins_and_jars
  unit: tin
  gramsPerUnit: 102
  origin: seafood
  allergens: [fish]

- id: brown_rice
  name: Brown basmati rice
  foodId: usda_20036
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: bulgur_wheat
  name: Bulgur wheat
  foodId: usda_20012
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [gluten]

- id: cooked_brown_rice
  name: Ready-cooked brown rice
  foodId: brown_rice
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: cooked_quinoa
  name: Ready-cooked quinoa
  foodId: quinoa
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  labelAdvice: Some quinoa pouches are mixed with wheat, so choose a plain one.

- id: couscous
  name: Couscous
  foodId: usda_20028
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [gluten]

- id: gram_flour
  name: Gram flour
  foodId: gram_flour
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [pulses]
  labelAdvice: If you avoid gluten, check that the gram flour is labelled gluten-free.

- id: lentil_pasta
  name: Red lentil pasta
  foodId: usda_16144
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [pulses]
  labelAdvice: If you avoid gluten, check that the pasta is labelled gluten-free.

- id: oats
  name: Porridge oats
  foodId: oats
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [gluten]
  labelAdvice: Oats count as gluten here, because they are usually milled alongside wheat.

- id: pearl_barley
  name: Pearl barley
  foodId: usda_20005
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [gluten]

- id: polenta
  name: Quick-cook polenta
  foodId: cornmeal
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  labelAdvice: If you avoid gluten, check that the polenta is labelled gluten-free.

- id: quinoa
  name: Quinoa
  foodId: usda_20035
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: red_lentils
  name: Dried red lentils
  foodId: usda_16144
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [pulses]
  labelAdvice: If you avoid gluten, check that the packet of lentils is labelled gluten-free.

- id: rice_noodles
  name: Dried rice noodles
  foodId: usda_20133
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: soba_noodles
  name: Dried soba noodles
  foodId: soba_noodles
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 3
  origin: plant
  allergens: [gluten]

- id: wholewheat_spaghetti
  name: Wholewheat spaghetti
  foodId: usda_20124
  aisle: grains_and_pulses
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [gluten]

- id: almonds
  name: Flaked almonds
  foodId: almonds
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [tree_nuts]

- id: chia_seeds
  name: Chia seeds
  foodId: chia_seeds
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 12
  origin: plant
  allergens: []

- id: cocoa_powder
  name: Cocoa powder
  foodId: cocoa_powder
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 6
  origin: plant
  allergens: []
  labelAdvice: Use pure cocoa, as drinking chocolate often contains milk.

- id: dark_chocolate
  name: Dark chocolate
  foodId: dark_chocolate
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: animal_product
  allergens: [milk, soya, tree_nuts]

- id: dates
  name: Soft pitted dates
  foodId: dates
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: dried_apricots
  name: Dried apricots
  foodId: dried_apricots
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [sulphites]

- id: flaxseed
  name: Ground flaxseed
  foodId: flaxseed
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 7
  origin: plant
  allergens: []

- id: hemp_seeds
  name: Shelled hemp seeds
  foodId: hemp_seeds
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 10
  origin: plant
  allergens: []

- id: peanuts
  name: Roasted peanuts
  foodId: peanuts
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [peanuts, tree_nuts]

- id: pumpkin_seeds
  name: Pumpkin seeds
  foodId: pumpkin_seeds
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 10
  origin: plant
  allergens: []

- id: sesame_seeds
  name: Sesame seeds
  foodId: sesame_seeds
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 9
  origin: plant
  allergens: [sesame]

- id: sunflower_seeds
  name: Sunflower seeds
  foodId: sunflower_seeds
  aisle: nuts_and_dried_fruit
  unit: tbsp
  gramsPerUnit: 9
  origin: plant
  allergens: []

- id: walnuts
  name: Walnuts
  foodId: walnuts
  aisle: nuts_and_dried_fruit
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [tree_nuts]

- id: baking_powder
  name: Baking powder
  foodId: baking_powder
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 4
  origin: plant
  allergens: [gluten]

- id: black_pepper
  name: Black pepper
  foodId: black_pepper
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 2.3
  origin: plant
  allergens: []

- id: chilli_flakes
  name: Chilli flakes
  foodId: usda_02031
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 1.8
  origin: plant
  allergens: []
  foodGroups: [chilli]

- id: cinnamon
  name: Ground cinnamon
  foodId: cinnamon
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 2.6
  origin: plant
  allergens: []

- id: cornflour
  name: Cornflour
  foodId: cornflour
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 3
  origin: plant
  allergens: []

- id: cumin
  name: Ground cumin
  foodId: cumin
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 2.1
  origin: plant
  allergens: []

- id: garam_masala
  name: Garam masala
  foodId: curry_powder
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 2
  origin: plant
  allergens: [mustard]
  foodGroups: [chilli, coriander]
  labelAdvice: If you avoid gluten, check that the spice blend is labelled gluten-free.

- id: olive_oil
  name: Olive oil
  foodId: olive_oil
  aisle: oils_and_spices
  unit: tbsp
  gramsPerUnit: 13.5
  origin: plant
  allergens: []

- id: oregano
  name: Dried oregano
  foodId: usda_02027
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: rapeseed_oil
  name: Rapeseed oil
  foodId: vegetable_oil
  aisle: oils_and_spices
  unit: tbsp
  gramsPerUnit: 13.5
  origin: plant
  allergens: []

- id: salt
  name: Salt
  foodId: salt
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 6
  origin: plant
  allergens: []

- id: sesame_oil
  name: Toasted sesame oil
  foodId: sesame_oil
  aisle: oils_and_spices
  unit: tbsp
  gramsPerUnit: 13.5
  origin: plant
  allergens: [sesame]

- id: smoked_paprika
  name: Smoked paprika
  foodId: paprika
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 2.3
  origin: plant
  allergens: []
  foodGroups: [peppers]

- id: soy_sauce
  name: Soy sauce
  foodId: soy_sauce
  aisle: oils_and_spices
  unit: tbsp
  gramsPerUnit: 16
  origin: plant
  allergens: [soya, gluten]
  excludedDiets: [halal]
  labelAdvice: Soy sauce is brewed with wheat and can contain alcohol.

- id: tamari
  name: Gluten-free tamari
  foodId: tamari
  aisle: oils_and_spices
  unit: tbsp
  gramsPerUnit: 18
  origin: plant
  allergens: [soya]
  excludedDiets: [halal]
  labelAdvice: Tamari can contain alcohol, and a few brands contain wheat.

- id: thyme
  name: Dried thyme
  foodId: usda_02042
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: turmeric
  name: Ground turmeric
  foodId: turmeric
  aisle: oils_and_spices
  unit: tsp
  gramsPerUnit: 3
  origin: plant
  allergens: []

- id: vegetable_stock
  name: Gluten-free vegan stock, made up
  foodId: vegetable_stock
  aisle: oils_and_spices
  unit: ml
  gramsPerUnit: 1
  origin: plant
  allergens: [celery, soya]
  foodGroups: [onion_and_garlic, tomatoes]
  labelAdvice: Many stock cubes contain wheat or milk, so check yours.

- id: edamame
  name: Frozen shelled edamame
  foodId: edamame
  aisle: frozen
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: [soya]
  foodGroups: [pulses]

- id: mixed_berries
  name: Frozen mixed berries
  foodId: mixed_berries
  aisle: frozen
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: peas
  name: Frozen peas
  foodId: peas
  aisle: frozen
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []
  foodGroups: [pulses]

- id: sweetcorn
  name: Frozen sweetcorn
  foodId: corn
  aisle: frozen
  unit: g
  gramsPerUnit: 1
  origin: plant
  allergens: []

- id: water
  name: Water
  foodId: water
  aisle: null
  unit: ml
  gramsPerUnit: 1
  origin: plant
  allergens: []
