- id: miso_salmon
  title: Miso salmon with sesame greens
  summary: A sweet and salty glaze that caramelises under the grill.
  illustration: bento
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Japanese
  isPremium: true
  ingredients:
    - 240 g salmon
    - 1.5 tbsp miso
    - 2 tsp honey
    - 10 g ginger, finely grated
    - 300 g broccoli, cut into florets
    - 100 g edamame
    - 250 g cooked_brown_rice
    - 0.5 tbsp sesame_oil
    - 1 tbsp sesame_seeds
  steps:
    - Heat the grill to medium-high. Mix the miso, honey and ginger, and spread it over the salmon on a foil-lined tray.
    - Grill about 15 cm from the heat for 8 to 10 minutes, until the fish is opaque and flakes easily.
    - Meanwhile, boil the broccoli and edamame for 4 minutes. Drain and toss with the oil and seeds.
    - Heat the rice until steaming and serve everything together.
  tip: If the glaze darkens before the fish is done, lay a piece of foil loosely over it.

- id: cod_butter_beans
  title: Cod with tomatoes and butter beans
  summary: The fish steams on top of its own sauce, all in one pan.
  illustration: pan
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Portuguese
  isPremium: false
  ingredients:
    - 2.5 tbsp olive_oil
    - 2 clove garlic, sliced
    - 1 tsp smoked_paprika
    - 1 tin chopped_tomatoes
    - 1.5 tin butter_beans, drained
    - 40 g olives
    - 280 g cod
    - 0.25 tsp salt
    - 10 g parsley, chopped
    - 0.5 lemon
  steps:
    - Warm the oil in a lidded frying pan over a medium heat. Cook the garlic and paprika for 1 minute.
    - Add the tomatoes, beans and olives, and simmer for 6 minutes.
    - Salt the cod and nestle it into the sauce. Cover and cook gently for 6 to 8 minutes, until opaque and flaking.
    - Finish with the parsley and a squeeze of lemon.
  tip: Hake, pollock and coley all cook the same way, and often cost less.

- id: garlic_prawn_spaghetti
  title: Garlic prawn and courgette spaghetti
  summary: Lemon, chilli and plenty of garlic, in the time that the pasta takes.
  illustration: prawn
  minutes: 20
  servingCount: 2
  mealTypes: [dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 160 g wholewheat_spaghetti
    - 2.5 tbsp olive_oil
    - 1 courgette, coarsely grated
    - 3 clove garlic, sliced
    - 0.5 tsp chilli_flakes
    - 200 g prawns
    - 150 g cherry_tomatoes, halved
    - 0.25 tsp salt
    - 0.5 lemon
    - 10 g parsley, chopped
  steps:
    - Boil the spaghetti as its packet says. Save a cup of the water before you drain it.
    - Meanwhile, heat the oil in a large frying pan over a medium-high heat. Fry the courgette with the salt for 4 minutes.
    - Add the garlic, chilli flakes, tomatoes and prawns. Cook for 3 to 4 minutes, until the prawns are pink and opaque.
    - Toss in the spaghetti with the lemon's juice, the parsley and enough pasta water to make it glossy.
  tip: Thaw frozen prawns in a bowl of cold water for 10 minutes, and dry them well.

- id: salmon_potato_traybake
  title: Salmon, potato and green bean traybake
  summary: Crisp potatoes and roast salmon with a cool dill sauce.
  illustration: fish
  minutes: 40
  servingCount: 2
  mealTypes: [dinner]
  cuisine: British
  isPremium: false
  ingredients:
    - 400 g new_potatoes, quartered
    - 1 tbsp olive_oil
    - 0.5 tsp salt
    - 240 g salmon
    - 250 g green_beans, trimmed
    - 80 g greek_yoghurt
    - 10 g dill, chopped
    - 1 lemon
  steps:
    - Heat the oven to 210°C (190°C fan). Toss the potatoes with the oil and salt, and roast for 20 minutes.
    - Add the beans and turn them in the oil. Make room for the salmon and top it with slices from half the lemon.
    - Roast for 12 to 14 minutes, until the salmon is opaque and the potatoes are tender.
    - Mix the yoghurt with the dill and the juice of the remaining lemon, and serve alongside.
  tip: Cook an extra fillet and flake it cold into tomorrow's salad.

- id: quick_kedgeree
  title: Quick kedgeree
  summary: Smoky fish, spiced rice and a boiled egg.
  illustration: rice
  minutes: 20
  servingCount: 2
  mealTypes: [dinner, lunch]
  cuisine: Anglo-Indian
  isPremium: true
  ingredients:
    - 2 egg
    - 220 g smoked_haddock
    - 15 g butter
    - 1 onion, finely chopped
    - 2 tsp garam_masala
    - 0.5 tsp turmeric
    - 300 g cooked_brown_rice
    - 200 g peas
    - 10 g parsley, chopped
    - 0.5 lemon
  steps:
    - Simmer the eggs for 8 minutes, then cool, peel and quarter them.
    - Meanwhile, cover the haddock with boiling water in a frying pan and simmer for 4 minutes, until it flakes. Lift it out and save a cup of the water.
    - Dry the pan, melt the butter over a medium heat and soften the onion for 5 minutes. Add the spices, rice, peas and a good splash of the saved water, and stir for 4 minutes, until steaming.
    - Fold in the fish in large flakes. Top with the eggs, parsley and a squeeze of lemon.
  tip: Run your fingers over the fish as you flake it, to catch any small bones.
