- id: lentil_feta_salad
  title: Lentil and feta salad
  summary: Earthy lentils, crunchy vegetables and a sharp lemon dressing.
  illustration: salad
  minutes: 15
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Mediterranean
  isPremium: false
  ingredients:
    - 1 tin green_lentils, drained and rinsed
    - 100 g feta
    - 0.5 cucumber, diced
    - 200 g cherry_tomatoes, halved
    - 0.5 red_onion, thinly sliced
    - 1 lemon
    - 2 tbsp olive_oil
    - 1 tsp oregano
    - 50 g rocket
    - 2 tbsp pumpkin_seeds
  steps:
    - Squeeze the lemon into a large bowl, add the onion and leave for 5 minutes to take away its bite.
    - Stir in the oil and oregano, then the lentils, cucumber and tomatoes.
    - Fold through the rocket, crumble over the feta and scatter with the seeds.
  tip: For a packed lunch, put the rocket on top and mix it in when you eat.

- id: chickpea_tahini_salad
  title: Chopped chickpea salad with tahini
  summary: Everything is cut to the size of a chickpea, so each forkful has a bit of it all.
  illustration: tomato
  minutes: 12
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Middle Eastern
  isPremium: false
  ingredients:
    - 1 tin chickpeas, drained and rinsed
    - 125 g cooked_quinoa
    - 0.5 cucumber
    - 2 tomato
    - 1 pepper
    - 20 g parsley
    - 3 tbsp tahini
    - 1 lemon
    - 45 ml water
    - 1 tbsp olive_oil
    - 0.25 tsp salt
  steps:
    - Whisk the tahini with the lemon's juice and the salt. It will stiffen, so keep whisking in the water until it pours.
    - Dice the cucumber, tomatoes and pepper, and chop the parsley.
    - Toss them with the chickpeas, quinoa and oil, and spoon the dressing over.
  tip: Stir the tahini jar right to the bottom first, where the thick paste settles.

- id: black_bean_mango_salad
  title: Black bean, mango and quinoa salad
  summary: Sweet, sharp and a little hot, and just as good the next day.
  illustration: mango
  minutes: 15
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Caribbean
  isPremium: true
  ingredients:
    - 1 tin black_beans, drained and rinsed
    - 250 g cooked_quinoa
    - 0.5 mango, peeled and diced
    - 1 pepper, diced
    - 2 spring_onion, sliced
    - 0.5 chilli, finely chopped
    - 1 lime
    - 1.5 tbsp olive_oil
    - 0.25 tsp salt
    - 10 g coriander, chopped
    - 2 tbsp pumpkin_seeds
  steps:
    - Mix the lime's juice, oil, chilli and salt in a large bowl.
    - Break up the quinoa with your fingers and toss it in the dressing with the beans.
    - Fold in the mango, pepper, spring onions and coriander, then top with the seeds.
  tip: A slightly firm mango holds its shape better than a very ripe one.

- id: carrot_lentil_soup
  title: Carrot, cumin and red lentil soup
  summary: A thick, golden soup that is filling enough without bread.
  illustration: carrot
  minutes: 30
  servingCount: 4
  mealTypes: [lunch]
  cuisine: Middle Eastern
  isPremium: false
  ingredients:
    - 3 tbsp olive_oil
    - 1 onion, chopped
    - 6 carrot, coarsely grated
    - 2 tsp cumin
    - 300 g red_lentils, rinsed
    - 1500 ml vegetable_stock, hot
    - 1 lemon
    - 4 tbsp sunflower_seeds
  steps:
    - Heat the oil in a large pan over a medium heat. Cook the onion and carrots for 5 minutes, then stir in the cumin.
    - Add the lentils and stock. Boil, then simmer with the lid ajar for 17 minutes, stirring now and then, until the lentils collapse.
    - Meanwhile, toast the seeds in a dry pan for 2 minutes.
    - Blend the soup as smooth as you like, sharpen it with the lemon's juice and top with the seeds.
  tip: It freezes for three months. It thickens as it cools, so add water when you reheat it.

- id: edamame_noodle_salad
  title: Sesame noodle and edamame salad
  summary: Cold noodles and crisp vegetables in a ginger dressing.
  illustration: bento
  minutes: 15
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Japanese
  isPremium: true
  ingredients:
    - 100 g rice_noodles
    - 250 g edamame
    - 2 carrot, cut into matchsticks
    - 120 g red_cabbage, shredded
    - 2 tbsp tamari
    - 1.5 tbsp sesame_oil
    - 1 lime
    - 10 g ginger, finely grated
    - 1 tbsp sesame_seeds
  steps:
    - Boil the edamame for 4 minutes. Cook or soak the noodles as their packet says. Cool both under the tap and drain well.
    - Whisk the tamari, oil, ginger and the lime's juice in a large bowl.
    - Toss with the noodles, edamame, carrots and cabbage, and sprinkle with the sesame seeds.
  tip: Snip the noodles a few times with scissors and they mix far more evenly.

- id: white_bean_kale_soup
  title: Tuscan white bean and kale soup
  summary: Some of the beans are mashed, which makes the broth creamy without any cream.
  illustration: stew
  minutes: 20
  servingCount: 2
  mealTypes: [lunch, dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 2.5 tbsp olive_oil
    - 1 leek, thinly sliced
    - 1 carrot, finely diced
    - 2 clove garlic, sliced
    - 1 tsp thyme
    - 2 tin cannellini_beans, drained
    - 650 ml vegetable_stock, hot
    - 100 g kale, stalks removed and shredded
    - 0.5 lemon
  steps:
    - Heat two thirds of the oil in a large pan over a medium heat. Cook the leek, carrot, garlic and thyme for 5 minutes.
    - Add the beans and stock and bring to the boil. Mash about a third of the beans in the pan.
    - Add the kale and simmer for 6 minutes, until it and the carrot are tender.
    - Squeeze in the lemon and serve with the rest of the oil trickled over.
  tip: Grit hides between a leek's layers, so slice it first and then rinse it in a sieve.

- id: loaded_sweet_potato
  title: Sweet potato with lime beans
  summary: A microwave jacket potato with a topping that takes no longer than it does.
  illustration: sweet_potato
  minutes: 15
  servingCount: 1
  mealTypes: [lunch]
  cuisine: Tex-Mex
  isPremium: false
  ingredients:
    - 250 g sweet_potato, scrubbed
    - 0.5 tin kidney_beans, drained and rinsed
    - 0.5 tbsp olive_oil
    - 0.5 tsp smoked_paprika
    - 80 g cherry_tomatoes, quartered
    - 0.5 avocado
    - 0.5 lime
    - 0.1 tsp salt
  steps:
    - Prick the potato all over. Microwave on full power for 7 to 9 minutes, turning once, until soft in the middle.
    - Meanwhile, fry the tomatoes and paprika in the oil over a medium heat for 2 minutes. Add the beans and heat for 3 minutes.
    - Mash the avocado with the salt and the lime's juice.
    - Split the potato and fill it with the beans and avocado.
  tip: With no microwave, bake the potato at 200°C (180°C fan) for about 45 minutes.

- id: beetroot_walnut_salad
  title: Beetroot, apple and walnut lentils
  summary: A bistro-style salad with a mustard dressing and no cooking.
  illustration: apple
  minutes: 10
  servingCount: 2
  mealTypes: [lunch]
  cuisine: French
  isPremium: true
  ingredients:
    - 1 tin green_lentils, drained and rinsed
    - 250 g beetroot, cut into wedges
    - 1 apple, cored and sliced
    - 50 g walnuts
    - 60 g watercress
    - 2 tsp dijon_mustard
    - 0.5 lemon
    - 2 tbsp olive_oil
    - 0.25 tsp salt
  steps:
    - Shake the mustard, oil, salt and the lemon's juice in a jar until thick.
    - Toss the lentils and apple in most of the dressing and spread them over the watercress.
    - Tuck in the beetroot, break over the walnuts and finish with the last of the dressing.
  tip: Add the beetroot last and don't stir, or the whole plate turns pink.

- id: hummus_crunch_wrap
  title: Hummus and crushed chickpea wrap
  summary: The flavours of a falafel wrap, with nothing to fry.
  illustration: burrito
  minutes: 10
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Middle Eastern
  isPremium: false
  ingredients:
    - 2 wholemeal_wrap
    - 1 tin chickpeas, drained and rinsed
    - 100 g hummus
    - 1 tsp cumin
    - 0.5 lemon
    - 1 carrot, grated
    - 60 g red_cabbage, finely shredded
    - 5 g mint, leaves picked
  steps:
    - Roughly crush the chickpeas with the cumin, the lemon's juice and half the hummus.
    - Warm the wraps in a dry pan for 15 seconds a side, so that they fold without splitting.
    - Spread with the remaining hummus. Lay the chickpeas, carrot, cabbage and mint across the middle.
    - Fold in the sides, roll up tightly and cut in half.
  tip: Dry the chickpeas in a tea towel and the wrap will stay firm until lunchtime.

- id: pea_mint_frittata
  title: Pea, mint and potato frittata
  summary: Eat it warm today and cold from a lunchbox tomorrow.
  illustration: fried_egg
  minutes: 25
  servingCount: 2
  mealTypes: [lunch, dinner]
  cuisine: Italian
  isPremium: true
  ingredients:
    - 250 g new_potatoes, thinly sliced
    - 200 g peas
    - 5 egg
    - 10 g mint, chopped
    - 3 spring_onion, sliced
    - 1 tbsp olive_oil
    - 50 g feta
    - 0.25 tsp black_pepper
  steps:
    - Boil the potatoes for 6 minutes, adding the peas for the last 2. Drain well. Heat the grill to high.
    - Beat the eggs with the mint and pepper.
    - Heat the oil in a 20 cm ovenproof frying pan over a medium heat. Fry the spring onions for 1 minute, then add the potatoes, peas and eggs.
    - Cook on a medium-low heat for 6 minutes. Crumble over the feta and grill for 3 to 4 minutes, until set in the centre.
  tip: The pan's handle stays very hot after the grill. Leave a cloth over it as a reminder.

- id: tuna_bean_salad
  title: Tuna and cannellini bean salad
  summary: The store-cupboard classic that Tuscans call tonno e fagioli.
  illustration: lemon
  minutes: 10
  servingCount: 2
  mealTypes: [lunch]
  cuisine: Italian
  isPremium: false
  ingredients:
    - 2 tin tuna, drained
    - 1.5 tin cannellini_beans, drained and rinsed
    - 0.5 red_onion, thinly sliced
    - 2 celery, thinly sliced
    - 1 tbsp capers
    - 15 g parsley, chopped
    - 1 lemon
    - 2.5 tbsp olive_oil
    - 0.25 tsp black_pepper
  steps:
    - Cover the onion with cold water for 5 minutes, then drain it.
    - Toss the beans with the oil, pepper and the lemon's juice.
    - Add the onion, celery, capers and parsley. Fold in the tuna last, keeping it in large flakes.
  tip: It tastes best at room temperature, so take it out of the fridge a little before you eat.

- id: sardines_on_toast
  title: Sardines on tomato toast
  summary: Garlicky grated tomato turns a tin of fish into a proper lunch.
  illustration: tomato
  minutes: 8
  servingCount: 1
  mealTypes: [lunch]
  cuisine: Spanish
  isPremium: true
  ingredients:
    - 1 tin sardines, drained
    - 2 slice wholemeal_bread
    - 1 tomato
    - 0.5 clove garlic
    - 0.5 tbsp olive_oil
    - 20 g rocket
    - 0.25 lemon
  steps:
    - Halve the tomato and grate the cut sides into a bowl, discarding the skin. Stir in the oil.
    - Toast the bread well and rub it with the garlic while it is hot.
    - Spoon on the tomato, then add the sardines and rocket. Squeeze the lemon over.
  tip: The bones of tinned sardines are soft enough to eat, so there is no need to pick them out.

- id: chicken_shawarma_pitta
  title: Chicken shawarma pitta
  summary: Spiced, charred chicken with cool garlic yoghurt and pickled onion.
  illustration: pitta
  minutes: 20
  servingCount: 2
  mealTypes: [lunch, dinner]
  cuisine: Lebanese
  isPremium: true
  ingredients:
    - 280 g chicken_thigh, cut into strips
    - 1 tsp cumin
    - 1 tsp smoked_paprika
    - 0.25 tsp cinnamon
    - 0.25 tsp salt
    - 1 tbsp olive_oil
    - 0.5 red_onion, thinly sliced
    - 1 lemon
    - 100 g greek_yoghurt
    - 1 clove garlic, crushed
    - 0.5 cucumber, sliced
    - 2 tomato, sliced
    - 2 wholemeal_pitta
  steps:
    - Scrunch the onion with the lemon's juice and set it aside. Mix the yoghurt with the garlic.
    - Coat the chicken in the oil, spices and salt.
    - Fry in a hot pan for 8 to 10 minutes, turning only now and then, until charred at the edges with no pink inside.
    - Toast and split the pittas. Fill with the yoghurt, chicken, cucumber, tomatoes and drained onion.
  tip: The chicken can sit in its spices in the fridge overnight, and is better for it.

- id: ginger_chicken_noodle_soup
  title: Ginger chicken noodle soup
  summary: A clear, warming broth for days when you feel under the weather.
  illustration: noodles
  minutes: 25
  servingCount: 2
  mealTypes: [lunch, dinner]
  cuisine: Vietnamese
  isPremium: false
  ingredients:
    - 900 ml vegetable_stock
    - 30 g ginger, sliced
    - 280 g chicken_breast, halved through its thickness
    - 120 g rice_noodles
    - 200 g pak_choi, quartered
    - 100 g edamame
    - 2 spring_onion, sliced
    - 1 lime
    - 0.5 tbsp sesame_oil
  steps:
    - Bring the stock and ginger to the boil. Add the chicken, cover and simmer gently for 10 minutes, until white all the way through.
    - Meanwhile, cook or soak the noodles as their packet says, drain them and divide between bowls.
    - Lift out the chicken and ginger. Simmer the edamame and pak choi in the broth for 4 minutes while you shred the chicken.
    - Put the chicken on the noodles and ladle over the broth and vegetables. Finish with the spring onions, oil and a good squeeze of lime.
  tip: Keep the broth at a bare simmer. A rolling boil makes chicken breast tough.
