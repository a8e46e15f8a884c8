- id: evening_check_in
  title: Do an evening check-in
  summary: Log any symptoms, or tap No symptoms today. The easy days matter to your patterns as much as the hard ones.
  illustration: clipboard
  minutes: 1
  goals: []
  phase: foundation
  topic: tracking
  destination: symptom_log

- id: water_with_breakfast
  title: Have water with your first meal
  summary: Pour the glass before you sit down, so that it is there without your having to remember it.
  illustration: droplet
  minutes: 1
  goals: []
  phase: foundation
  topic: food

- id: walk_after_a_meal
  title: Walk after a meal
  summary: Go to the end of the road and back, or round the house if it is raining. An easy pace is enough.
  illustration: shoe
  minutes: 5
  goals: []
  phase: foundation
  topic: movement

- id: add_a_vegetable
  title: Add one vegetable
  summary: Put one more in a meal that you were having anyway. Frozen and tinned both count.
  illustration: broccoli
  minutes: 3
  goals: []
  phase: foundation
  topic: food

- id: morning_daylight
  title: Step into the daylight
  summary: Take your first drink of the day outside, or to the brightest window that you have.
  illustration: sun
  minutes: 5
  goals: [energy]
  phase: foundation
  topic: sleep

- id: slow_breaths
  title: Take ten slow breaths
  summary: Let each breath out last a little longer than the breath in. Stop if you feel light-headed.
  illustration: feather
  minutes: 2
  goals: []
  phase: foundation
  topic: mind

- id: choose_a_wake_time
  title: Choose tomorrow's waking time
  summary: Pick a time that you could keep on most days, and set the alarm now.
  illustration: bell
  minutes: 1
  goals: [energy, cycle_regularity]
  phase: foundation
  topic: sleep

- id: check_period_dates
  title: Check your period dates
  summary: Look over your recent periods and add any that are missing. Old messages or photos can jog your memory.
  illustration: calendar
  minutes: 3
  goals: [cycle_regularity, fertility]
  phase: foundation
  topic: tracking
  destination: cycles

- id: gentle_cleanse
  title: Wash your face gently
  summary: Use lukewarm water, a mild cleanser and your fingertips. Pat dry instead of rubbing.
  illustration: droplet
  minutes: 2
  goals: [skin]
  phase: foundation
  topic: care

- id: sit_down_to_eat
  title: Sit down for one meal
  summary: Put your phone out of reach for the first five minutes and notice how the food tastes.
  illustration: bowl
  minutes: 5
  goals: [weight, energy]
  phase: foundation
  topic: food

- id: list_your_medicines
  title: Check your medicines list
  summary: Make sure that everything you take is saved in the app, supplements included. If you take nothing, you are done.
  illustration: pill
  minutes: 3
  goals: []
  phase: foundation
  topic: care
  destination: supplements

- id: protein_at_breakfast
  title: Include protein at breakfast
  summary: Choose one that suits the way you eat, and see how you feel by mid-morning.
  illustration: beans
  minutes: 3
  goals: [energy, weight]
  phase: foundation
  topic: food

- id: name_your_reason
  title: Write down your reason
  summary: Finish the sentence "I would like to be able to…" and keep it somewhere that you will see it.
  illustration: compass
  minutes: 2
  goals: []
  phase: foundation
  topic: mind

- id: ask_about_folic_acid
  title: Note a pre-pregnancy question
  summary: Write down one thing to ask a pharmacist or GP, such as which folic acid is right for you.
  illustration: seedling
  minutes: 2
  goals: [fertility]
  phase: foundation
  topic: care

- id: stand_up_break
  title: Break up a long sit
  summary: When you notice that you have been still for an hour, get up and move about for a song's length.
  illustration: chair
  minutes: 3
  goals: []
  phase: build
  topic: movement

- id: earlier_caffeine
  title: Have your last caffeine early
  summary: Make lunchtime your last coffee, tea or cola today, and choose something else that you enjoy for later.
  illustration: tea
  minutes: 1
  goals: [energy]
  phase: build
  topic: sleep

- id: higher_fibre_choice
  title: Try a higher-fibre version
  summary: Choose brown rice, leave the skin on a potato or add fruit to breakfast. Have a drink with it.
  illustration: rice
  minutes: 2
  goals: []
  phase: build
  topic: food

- id: pack_a_snack
  title: Pack a snack
  summary: Put something that you like in your bag, so that a late meal doesn't leave you running on empty.
  illustration: apple
  minutes: 3
  goals: [energy, weight]
  phase: build
  topic: food

- id: phone_out_of_bed
  title: Charge your phone away from the bed
  summary: Move the charger across the room tonight, and leave something to read in its place.
  illustration: bed
  minutes: 1
  goals: [energy, skin]
  phase: build
  topic: sleep

- id: hands_off_spots
  title: Give your hands something else to do
  summary: Notice when you tend to touch or pick your skin, and keep a hair tie or pen there to fiddle with.
  illustration: sparkles
  minutes: 1
  goals: [skin]
  phase: build
  topic: care

- id: read_a_skin_label
  title: Check one skin product
  summary: Look for "non-comedogenic" or "oil-free" on something that you use daily. There is no need to throw anything out.
  illustration: test_tube
  minutes: 2
  goals: [skin]
  phase: build
  topic: care

- id: note_your_flow
  title: Add detail to your last period
  summary: Record how heavy it was and when it ended. A clinician is likely to ask about both.
  illustration: blossom
  minutes: 2
  goals: [cycle_regularity, fertility]
  phase: build
  topic: tracking
  destination: cycles

- id: message_someone
  title: Message someone who gets it
  summary: It needn't be about your health. Just pick a person you feel like yourself with.
  illustration: speech
  minutes: 3
  goals: []
  phase: build
  topic: mind

- id: kettle_sit_to_stands
  title: Sit and stand while the kettle boils
  summary: Rise from a chair and sit back down slowly, up to ten times. Use your hands if you need to.
  illustration: muscle
  minutes: 2
  goals: []
  phase: build
  topic: movement

- id: notice_hunger
  title: Notice your hunger before a meal
  summary: Are you peckish, hungry or ravenous? If it is often the last, try eating sooner tomorrow.
  illustration: heart
  minutes: 1
  goals: [weight]
  phase: build
  topic: mind

- id: cook_a_spare_portion
  title: Cook a spare portion
  summary: Make a little extra tonight. Cool it quickly and put it in the fridge or freezer for a tired day.
  illustration: stew
  minutes: 5
  goals: []
  phase: build
  topic: food

- id: worry_list
  title: Put tomorrow on paper
  summary: Before you get ready for bed, list what is on your mind and the first small step for each.
  illustration: book
  minutes: 5
  goals: [energy, fertility]
  phase: build
  topic: sleep

- id: time_off_from_trying
  title: Plan an hour off from it all
  summary: Choose something that has nothing to do with cycles or appointments, and put it in your diary.
  illustration: candle
  minutes: 3
  goals: [fertility]
  phase: build
  topic: mind

- id: bring_a_drink
  title: Keep a drink within reach
  summary: Fill a bottle and leave it wherever you will spend most of the day.
  illustration: droplet
  minutes: 1
  goals: [skin, energy]
  phase: build
  topic: food

- id: stretch_what_is_stiff
  title: Stretch whatever feels stiff
  summary: Move slowly to the point of a mild pull, never pain, and stay for five breaths.
  illustration: wave
  minutes: 3
  goals: []
  phase: build
  topic: movement

- id: read_your_patterns
  title: Look at your patterns
  summary: Open Patterns and find one thing that surprises you. Treat it as a question, not a verdict.
  illustration: chart
  minutes: 3
  goals: []
  phase: sustain
  topic: tracking
  destination: patterns

- id: appointment_question
  title: Write a question for your next appointment
  summary: Start with the thing that bothers you most, even if it seems too small or too awkward to raise.
  illustration: stethoscope
  minutes: 3
  goals: []
  phase: sustain
  topic: care
  destination: doctor_report

- id: stock_a_fallback_meal
  title: Stock a fallback meal
  summary: Check that your cupboard or freezer holds one dinner that you could make when exhausted.
  illustration: trolley
  minutes: 4
  goals: []
  phase: sustain
  topic: food

- id: tidy_your_feed
  title: Tidy your feed
  summary: Mute one account that leaves you feeling worse about your body.
  illustration: sparkles
  minutes: 3
  goals: [skin, weight]
  phase: sustain
  topic: mind

- id: invite_someone_along
  title: Invite someone along
  summary: Suggest a walk, swim or class to a friend, and name a day.
  illustration: tree
  minutes: 2
  goals: []
  phase: sustain
  topic: movement

- id: thank_your_body
  title: Notice something your body did
  summary: Think of one thing from today, such as carrying the shopping, hugging someone or getting up the hill.
  illustration: heart
  minutes: 1
  goals: [weight, skin]
  phase: sustain
  topic: mind

- id: check_last_review
  title: Find the date of your last check-up
  summary: If you can't remember when your blood pressure was last taken, ask your surgery whether you are due.
  illustration: calendar
  minutes: 4
  goals: [cycle_regularity, fertility, weight]
  phase: sustain
  topic: care

- id: two_minute_version
  title: Do the two-minute version
  summary: Pick the habit that you least feel like today and do only its first two minutes. That counts.
  illustration: stopwatch
  minutes: 2
  goals: []
  phase: sustain
  topic: movement

- id: try_a_new_plant
  title: Try a plant that you rarely eat
  summary: Add an unfamiliar fruit, vegetable or herb to your next shopping list.
  illustration: greens
  minutes: 3
  goals: []
  phase: sustain
  topic: food

- id: plan_a_rest
  title: Plan a proper rest
  summary: Find half an hour in the coming week with nothing in it, and keep it that way.
  illustration: moon
  minutes: 2
  goals: [energy, cycle_regularity]
  phase: sustain
  topic: sleep

- id: file_a_result
  title: Save a test result
  summary: If you have a recent blood test, log it with its unit and the lab's own range.
  illustration: test_tube
  minutes: 4
  goals: [cycle_regularity, fertility]
  phase: sustain
  topic: tracking
  destination: lab_results

- id: keep_three_things
  title: Choose three things to keep
  summary: Look back over your plan and write down the three habits that you would miss.
  illustration: compass
  minutes: 3
  goals: []
  phase: sustain
  topic: mind
