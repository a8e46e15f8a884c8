- id: insulin_explained
  title: Insulin, explained
  summary: What insulin resistance means, and why a blood sugar hormone matters to the ovaries.
  illustration: test_tube
  goals: []
  phase: build
  sections:
    - heading: A message that gets harder to hear
      paragraphs:
        - When you eat, some of your food becomes glucose, a sugar that travels in the blood. The pancreas responds by releasing insulin. This hormone tells your muscles, liver and fat tissue to take the glucose in and use it or store it. Muscle is the largest of those customers.
        - Insulin resistance means that the tissues respond less than they should. The pancreas makes up for it by releasing more, rather as you would raise your voice in a noisy room. That can keep blood sugar in the usual range, so it is possible to have insulin resistance and an ordinary glucose result.
        - One overview estimates that it affects about two thirds of women with PCOS. That is a majority, but it leaves a great many who don't have it. You can't tell which group you are in from cravings, tiredness or an online quiz.
    - heading: Where the ovaries come in
      paragraphs:
        - Insulin has other effects besides managing sugar. It appears to encourage the ovaries to make testosterone. In one small study, testosterone was highest in the women who had both PCOS and insulin resistance, and the researchers suggested that ovaries in PCOS may be unusually sensitive to insulin's signal.
        - This helps to explain some things that otherwise seem odd, such as why a diabetes medicine is sometimes prescribed for a condition that shows itself in periods and skin. It is not the whole story, though. Specialists still describe the relationship between the two hormones as a tangle that they have only begun to separate.
    - heading: What follows from it, and what doesn't
      paragraphs:
        - PCOS raises the chance of type 2 diabetes, which is why blood sugar checks are part of good care. A raised chance is not a certainty, and checks mean that a change can be noticed early.
        - It doesn't follow that insulin is your enemy, or that you should fear every food that raises it. A rise after eating is the system doing its job. And since muscle takes up so much glucose, using your muscles is one practical way to lend a hand.
  evidence: The link between PCOS and insulin resistance is well established. Estimates of how many people have it vary widely, and the study of testosterone included only 43 women.
  suggestion: Find out when your blood sugar was last tested. If you don't know, add it to your questions for your next appointment.
  sources: [insulin_chapter, metabolic_overview, insulin_study]

- id: walking_breaks
  title: The case for a short walk
  summary: A few minutes on your feet changes how your body handles a meal.
  illustration: tree
  goals: [energy, weight]
  phase: build
  sections:
    - heading: An experiment that has been run many times
      paragraphs:
        - Volunteers come to a laboratory on two different days and eat the same food. On one day they sit for hours. On the other they get up regularly for a few minutes of activity. Their blood is tested throughout, so each person can be compared with themselves.
        - A recent review found 53 studies of this kind and pooled 39 of them. On the days with breaks, both glucose and insulin rose less after eating. The difference was modest, but it was there across the studies as a whole.
        - Of the kinds of break that were tried, walking did best. Every break lasted less than ten minutes. The largest effects came when people got up every fifteen to twenty minutes, which is more often than most jobs allow, so treat that as the laboratory's ideal and not as a target.
    - heading: Does timing matter?
      paragraphs:
        - Possibly a little. In one trial, 78 healthy adults ate white bread and then pedalled very gently on an exercise bike for ten minutes. Those who began about half an hour after finishing had slightly lower blood sugar an hour after their first bite than when they sat still. Starting straight away made no clear difference.
        - That is a single study with a single food, so there is no need to set a timer. If anything, it gives you permission to finish your tea first. The walk that fits your day is more useful than a perfectly timed one that you never take.
    - heading: Making it ordinary
      paragraphs:
        - The effort in these studies was light. Nobody needed to change clothes or have a shower. Think of taking a phone call on your feet, using the further toilet at work, or carrying the recycling out after dinner. If walking is difficult for you, move whatever you comfortably can.
        - One caution is about attitude. A walk after eating is not a way to pay for the meal, and you owe nothing for having had lunch. If it starts to feel like a rule that you are anxious about breaking, leave it for a while.
  evidence: These studies lasted less than a day and were not specific to PCOS. They show a short-term effect on blood tests, and can't tell us about symptoms or long-term health.
  suggestion: Choose the meal after which you usually sit longest, and try five minutes on your feet half an hour later.
  sources: [activity_breaks, activity_timing]

- id: getting_stronger
  title: Getting stronger
  summary: What counts as strength work, how hard it should feel, and when to move up.
  illustration: muscle
  goals: []
  phase: build
  sections:
    - heading: Why it has its own recommendation
      paragraphs:
        - Activity guidelines list muscle strengthening separately from walking, cycling and swimming, because it does a different job. Strong muscles make daily movement easier, help to keep bones strong, and play a part in regulating blood sugar and blood pressure.
        - You don't need a gym. Squats and press-ups count, and so do resistance bands, some kinds of yoga, and heavy gardening. What they share is that a muscle works against something, whether that is a dumbbell, a spade or you.
    - heading: How hard is hard enough?
      paragraphs:
        - One complete movement is called a repetition, and a group of them is a set. General guidance is to try at least one set of eight to twelve repetitions of each exercise, building up slowly to the point where another one would be a struggle.
        - Our routines use time instead of counting. Move at a steady pace until the step ends, and notice the last few repetitions. If they are slow but tidy, the level is about right. If you are holding your breath or twisting to finish, switch to the easier option or stop a little early.
        - A working muscle feels warm, heavy or a bit shaky. Sharp pain, or pain in a joint, is different, and is a reason to stop that exercise.
    - heading: Moving up
      paragraphs:
        - When a movement has felt easy for two or three sessions, change one thing. You could lower yourself more slowly, go a little deeper, or move your press-up from the wall to the worktop. Your plan offers harder sessions as the phases go by, but you decide whether to take the harder version of each step.
        - Strength days in your plan never fall back to back. The days between them are there on purpose, so a rest day is not a gap to be filled.
        - Progress is often easiest to spot away from the routine. One day you get up from the floor without planning how, or bring all the shopping in on a single trip. Those moments won't appear on any graph, so it is worth noticing them as they come.
  evidence: Strength work is recommended for all adults. Research in PCOS specifically is of low quality, so this advice is borrowed from general guidelines. The tips on when to move up are practical suggestions.
  suggestion: Count how many times you can comfortably stand up from a chair in 30 seconds. Write it down and try again in a month.
  sources: [strength_guidelines, who_activity, exercise_evidence]

- id: building_a_meal
  title: Putting a meal together
  summary: Three questions that turn whatever is in the kitchen into a meal.
  illustration: bento
  goals: []
  phase: build
  sections:
    - heading: A pattern, not a recipe
      paragraphs:
        - Most meals aren't cooked from a recipe. They are assembled, in a hurry, from what is there. For those meals it helps to have a loose pattern in your head, and the NHS Eatwell Guide can be boiled down to three questions.
        - The first is, what is the base? The guide suggests building meals on a starchy food such as potatoes, rice, bread or pasta, in a wholegrain version where possible. If you have absorbed the idea that these are off limits with PCOS, it may be a surprise to see them given about a third of the space.
    - heading: Where is the protein?
      paragraphs:
        - That is the second question. Beans, lentils, fish, eggs and meat all answer it, and they bring vitamins and minerals too. If you eat fish, the guide suggests two portions a week, one of them an oily kind.
        - Breakfast and hurried lunches are where this part most often goes missing. Keeping one or two options that need no cooking, such as a tin of beans, makes it easier.
        - You don't need powders or bars. Trials that changed the amount of protein in the diet have generally found much the same effects on PCOS as other approaches. The app's meal score gives points for protein as a simple rule of thumb, and a meal that misses them is still a meal.
    - heading: What can I add from a plant?
      paragraphs:
        - The third question gets you towards five portions of fruit and vegetables a day. A handful of frozen peas in the rice counts. So does a sliced tomato, or tinned fruit afterwards. They needn't be fresh, raw or arranged attractively.
        - Try the three questions on a jacket potato. The potato is the base, beans are the protein, and some sweetcorn makes three. Or take leftover rice, add tofu or an egg, and throw in whatever is in the freezer drawer.
        - Then have a drink with it. The guide suggests six to eight cups or glasses of fluid across the day. On a day when you can answer only one question out of three, eat anyway.
  evidence: The Eatwell Guide is national advice for the general population. If you have been given a diet for another medical condition, follow that or ask a dietitian how to combine them.
  suggestion: Write down two meals that answer all three questions and use only things that keep in a cupboard or freezer.
  sources: [eatwell_guide, eatwell_summary, lifestyle_review]

- id: day_fourteen
  title: The trouble with day 14
  summary: Why a calendar can't tell you when you ovulate, and why this app doesn't try.
  illustration: blossom
  goals: [cycle_regularity, fertility]
  phase: build
  sections:
    - heading: The textbook cycle is only an example
      paragraphs:
        - School biology gives us a 28-day cycle with ovulation neatly in the middle. When researchers looked at more than 600,000 real cycles in which ovulation took place, they found something much less tidy.
        - The average cycle lasted 29.3 days. The first part, from the start of a period to ovulation, averaged about 17 days, and commonly ran anywhere from 10 to 30. The second part, from ovulation to the next period, averaged about 12 days, with a range of 7 to 17.
        - So even among people who were ovulating, day 14 was just one possibility among many.
    - heading: The first part is the stretchy one
      paragraphs:
        - The study found that differences in cycle length come mainly from the timing of ovulation. A long cycle is mostly a long wait at the beginning. If you do ovulate in a 50-day cycle, it is far more likely to be somewhere around day 38 than on day 14, or at the halfway point.
        - The catch is that you can only count backwards once the next period has arrived. And with PCOS, some cycles pass without an egg being released at all. Dates alone can't show which kind you had.
        - That is why the app describes phases as likely, works them out backwards from a period, and shows none when a cycle is very long or uncertain.
    - heading: What about wearables?
      paragraphs:
        - Temperature and heart rate add information, but less than you might hope. In one study, a model that used both picked out 69 per cent of fertile days in people with regular cycles. In those with irregular cycles it found only 21 per cent, missing about four in every five.
        - If you are trying to conceive, this means that saving your efforts for an app's highlighted days could lead you to miss the real ones. A clinician can advise on timing, and on checking whether you are ovulating.
        - If you are trying not to conceive, the lesson is firmer still. No day in this app is a safe day, and it must not be used as contraception.
  evidence: The large study was of app users in general and left out cycles without ovulation, so its figures may not fit PCOS well. The wearable result comes from a single study of one model.
  suggestion: If you have been timing things by a predicted date, ask your clinician what they would suggest for cycles like yours.
  sources: [cycle_study, fertile_window_study]

- id: bleeding_and_pain
  title: Bleeding and pain that need care
  summary: How to tell what can wait for an appointment and what can't.
  illustration: stethoscope
  goals: []
  phase: build
  sections:
    - heading: It is hard to know what is normal
      paragraphs:
        - You have only ever had your own periods, so you have little to compare them with. It is also easy to put everything down to PCOS once you have the diagnosis. This lesson sets out the signs that health services ask people to act on, in three levels. It is meant to be read on a calm day, so that you have it in mind on a bad one.
    - heading: Book a routine appointment
      paragraphs:
        - See a GP if your bleeding lasts more than seven days, or if you need to change a pad or tampon every one to two hours. The same goes for passing clots larger than about two and a half centimetres, roughly the width of a ten pence coin.
        - Bleeding between periods or after sex should be checked too. With irregular cycles, you may not be sure what counts as between. You don't have to work that out first. Record the days on which you bled and let the clinician interpret them.
    - heading: Get urgent advice
      paragraphs:
        - If pelvic or period pain is severe, or unusual for you, and painkillers haven't helped, ask for help the same day. In the UK you can call your surgery or 111. Say so if there is any chance that you are pregnant, even if your last period was a long time ago.
    - heading: Get emergency help
      paragraphs:
        - If you have needed a fresh pad or tampon every hour for more than two hours, and you also have chest pain, breathlessness or dizziness, treat it as an emergency. Call 999 in the UK, or your local emergency number. Don't wait to see whether it settles, and don't stop to log it.
    - heading: Describing it well
      paragraphs:
        - The word heavy means different things to different people, and details carry more force. Say how often you changed, for how many days, and what you had to cancel. "I changed every ninety minutes for two days and missed work" is hard to wave away.
        - These lists aren't complete. If something worries you and it isn't here, that is still a good enough reason to ask.
  evidence: These thresholds are taken from summaries of advice by the NHS and American gynaecologists. They apply to everyone who has periods, and they are prompts to seek care, not diagnoses.
  suggestion: Save your surgery's number and your local urgent advice line in your phone.
  sources: [nhs_heavy_periods, nhs_period_pain, acog_bleeding]

- id: tired_all_the_time
  title: Tired all the time
  summary: Before you put fatigue down to PCOS, a few other causes are worth ruling out.
  illustration: battery
  goals: [energy]
  phase: build
  sections:
    - heading: One label can hide another
      paragraphs:
        - Plenty of people with PCOS describe a tiredness that an early night doesn't fix. Once you have a diagnosis, it is tempting for you, and sometimes for your doctor, to file every symptom under it. But having PCOS doesn't stop you from having something else as well, and some of the other causes are simple to test for and to treat.
    - heading: Iron
      paragraphs:
        - Heavy periods are a common reason for low iron, and so is not getting enough from food. If it falls far enough, the body can't make all the red blood cells that it needs, which is called anaemia. You may feel tired, faint or easily out of breath, and you may look pale.
        - A blood test will show it. It is better to have the test than to guess with supplements, because the result tells your GP whether you need treatment, and prompts the question of why the iron was low.
    - heading: Vitamin B12
      paragraphs:
        - If you take metformin, you should know that it commonly lowers vitamin B12, especially at higher doses and after longer use. The UK medicines regulator asks people to seek advice about extreme tiredness, a sore tongue, or pins and needles. Don't stop the medicine on your own. Ask whether your level should be checked.
    - heading: Sleep and mood
      paragraphs:
        - Eight hours in bed is not always eight hours of rest. Screening for sleep apnoea, in which breathing is interrupted during the night, is a recommended part of PCOS care. So is screening for depression and anxiety. Mention it if you snore loudly, wake unrefreshed, or have lost interest in things that you used to enjoy.
    - heading: Taking it to your GP
      paragraphs:
        - Feeling tired all the time, more than is normal for you, is a recognised reason to book an appointment. Two weeks of notes will help. Record how bad the fatigue was each day, how you slept, and what it stopped you from doing.
        - If the tests all come back clear, your tiredness is still real. In the meantime, the low-energy routines in the Library are there for the days when the planned one is too much.
  evidence: These are recognised causes of tiredness, but the list is not complete, and only a clinician can tell which, if any, applies to you.
  suggestion: Log your fatigue each evening for the next two weeks, including the days when you have none.
  sources: [low_iron, metformin_b12, hse_sleep, cmaj_review]

- id: sleep_apnoea
  title: Snoring is worth mentioning
  summary: Sleep apnoea is more common with PCOS, easy to miss and treatable.
  illustration: bed
  goals: [energy, weight]
  phase: build
  sections:
    - heading: What it is
      paragraphs:
        - In obstructive sleep apnoea, your breathing stops and starts while you are asleep. Because it happens when you aren't there to notice, you can have it for a long time and know only that mornings are awful.
        - The night-time signs are loud snoring, gasping, snorting or choking noises, and waking a lot. By day you may be very tired, find it hard to concentrate, have mood swings or wake with a headache. Each of those is easy to blame on stress, or on PCOS itself.
    - heading: The link with PCOS
      paragraphs:
        - A 2019 review gathered 17 studies in which women with PCOS had their breathing measured overnight. About a third had sleep apnoea. In the studies with a comparison group, the odds were nearly four times those of women without PCOS.
        - The authors were careful about that figure. The studies included only 648 people, were mostly from one country, and recruited in ways that probably favoured those at higher risk. The true share among everyone with PCOS may be a good deal lower. Even so, it is common enough that doctors are encouraged to keep it in mind.
        - Many people picture an older man when they think of this condition. If you don't look like that picture, you may need to be the one who raises it.
    - heading: Finding out
      paragraphs:
        - See a GP if your breathing stops and starts at night, if you gasp or choke in your sleep, or if you are always very tired during the day. It can help to ask someone to listen while you sleep, and to bring them to the appointment.
        - The GP may refer you to a sleep clinic. The test usually takes place in your own bed, with a device that tracks your breathing and heartbeat overnight. The sleep figures in this app can't detect it.
        - Many people are treated with a CPAP machine, which gently blows air through a mask during the night. Sleep apnoea can be serious when it is left alone, so it is worth a slightly embarrassing conversation. Until you have had it, don't drive when you feel sleepy.
  evidence: The studies agree that sleep apnoea is more common with PCOS, but most had a high risk of bias, so how much more common is uncertain.
  suggestion: Ask someone who has shared a room with you whether you snore, gasp or seem to stop breathing.
  sources: [sleep_apnoea_review, nhs_sleep_apnoea]

- id: facial_and_body_hair
  title: Facial and body hair
  summary: Why it grows, what the options are, and why doing nothing is one of them.
  illustration: feather
  goals: [skin]
  phase: build
  sections:
    - heading: Why it happens
      paragraphs:
        - Thick, dark hair on the face, neck, chest, tummy, back or thighs is called hirsutism, and PCOS is its most common cause. It is linked to androgens. You may have more of these hormones, or your body may be more sensitive to them, so the amount of hair doesn't always match the result of a blood test.
        - Fine, light hair is different, and is probably not hirsutism. Most women get more of that as they grow older.
        - Because so many people remove facial hair in private, it is easy to believe that you are the only one with tweezers in the car. Whether you remove it is entirely your choice. The reason to seek treatment is that it bothers you.
    - heading: At home and from your GP
      paragraphs:
        - Shaving, waxing, plucking, hair removal creams and bleaching are all recognised options. None is the correct one. Choose by what your skin tolerates and what you can face doing regularly.
        - A GP can check for the cause, sometimes with a blood test. They may suggest a prescription cream that slows the growth of facial hair, or a contraceptive pill to help control hormone levels. Tell them if you are hoping to get pregnant, since that affects the choice.
        - These take patience. If they haven't helped after six months, your GP may refer you to a specialist, who can consider other medicines.
    - heading: Being believed
      paragraphs:
        - If you remove hair carefully, your doctor may see very little and underestimate it. You don't have to grow it out to prove a point. Take a photograph before you next remove it, and say how often you do it and how long it takes. Tell them what you avoid because of it, whether that is swimming, bright rooms or staying overnight.
    - heading: One change to report promptly
      paragraphs:
        - If hair growth comes on quickly, or arrives with other changes such as a deepening voice, ask to be seen soon. Fast-developing changes of that kind need a prompt referral, so that rarer causes can be ruled out.
  evidence: This follows standard UK health advice. Results vary from person to person. The food and movement in your plan are not a treatment for hair growth.
  suggestion: If it bothers you, note for one week how much time you spend on it. That figure is useful in an appointment.
  sources: [hirsutism, hormone_referral]

- id: food_and_skin
  title: Is it something I ate?
  summary: Why food gets the blame for breakouts, and how to read your own records fairly.
  illustration: sparkles
  goals: [skin]
  phase: build
  sections:
    - heading: What the advice says
      paragraphs:
        - After a breakout, it is natural to go back over the week and look for the culprit. Chocolate, milk and sugar are the usual suspects, and there is always someone online whose skin cleared when they gave one up.
        - Guidance for pharmacy teams is more cautious. It says that healthy eating may help, but that there isn't enough strong evidence to support any specific diet for treating acne. One NHS service goes further, and calls it a myth that foods such as chocolate cause it.
        - That doesn't prove that food makes no difference to anyone. It does mean that nobody can honestly hand you a list of foods to avoid.
    - heading: How coincidence fools us
      paragraphs:
        - Suppose that you eat cheese on most days and get spots in most weeks. Then nearly every breakout will follow some cheese, whether or not the two are connected. The days on which you ate it and nothing happened leave no memory.
        - Timing plays a second trick. We tend to try something new when our skin is at its worst, and a bad patch is usually followed by a better one anyway. Whatever we happened to start gets the credit.
        - And changes rarely come alone. The month in which you gave up milk may also be the month when a cream that you began six weeks earlier finally started to work.
    - heading: Keeping a fairer record
      paragraphs:
        - The remedy is to log the clear days as faithfully as the bad ones, at about the same time and in the same light. This is why the app asks about days with no symptoms. When it shows you a pattern, it gives the counts on both sides, and it doesn't claim that one thing caused the other.
        - Keep a note of when you start or stop any treatment, and change one thing at a time.
        - If you still suspect a food, talk to a GP or dietitian before you remove a whole group of them. A shrinking list of safe foods has real costs, and it can delay treatments that are known to work.
  evidence: Research on diet and acne is not strong enough to give firm answers either way. The points about coincidence are general reasoning and not findings about PCOS.
  suggestion: For the next fortnight, rate your skin once each evening and change nothing else.
  sources: [acne_self_care, nhs_acne]

- id: mood_matters
  title: Your mood is part of it
  summary: Anxiety and low mood are more common with PCOS, and they belong in your care.
  illustration: heart
  goals: []
  phase: build
  sections:
    - heading: What studies have found
      paragraphs:
        - A 2016 review brought together six studies that compared women with and without PCOS, using structured interviews or tested questionnaires. The odds of anxiety symptoms were nearly three times as high in those with PCOS, and the odds of depressive symptoms were about three and a half times as high.
        - Those figures don't mean that you will become anxious or depressed. They mean that if you are, you have a lot of company, and it isn't a flaw in your character.
        - The studies can't say why the link exists. You may have your own ideas. Not knowing when you will bleed, managing symptoms that other people can see, and worrying about the future all take energy. You don't need to work out how much is hormones and how much is life before you ask for help.
    - heading: It counts as a PCOS appointment
      paragraphs:
        - Screening for depression and anxiety is a recommended part of regular PCOS care, alongside blood pressure and blood tests. In a short appointment it often gets missed, so you may have to bring it up.
        - You could say, "I've read that mood should be checked with PCOS, and mine hasn't been good." It helps to add how long it has been going on and what has changed, such as your sleep, your work or seeing friends. If saying it aloud feels impossible, write it down and hand it over.
    - heading: What this plan can't do
      paragraphs:
        - A walk or a proper meal may make a day a little easier, but a list of daily actions is not a treatment for depression. If you can't face the list, leave it. Finding small tasks very hard is itself worth telling someone about.
        - Think, too, about who else could know. One friend who understands why you cancelled can make a difference to a bad week.
    - heading: If you don't feel safe
      paragraphs:
        - If you are thinking about harming yourself or ending your life, please get help now. Call your emergency number, which is 999 in the UK, or go to an emergency department. Tell someone near you, and ask them to stay.
  evidence: The review was small, and its estimates are imprecise. It shows that these symptoms and PCOS often go together, not that one causes the other.
  suggestion: Ask yourself how the past two weeks have really been. If the answer is hard, tell one person today.
  sources: [mood_review, cmaj_review]

- id: slow_breathing
  title: A few slower breaths
  summary: Breathing exercises can take the edge off stress. They don't need to do more than that.
  illustration: wave
  goals: []
  phase: build
  sections:
    - heading: Being told to relax
      paragraphs:
        - Few pieces of advice are as irritating as being told to stress less. It suggests that your symptoms are your own doing, and it gives you one more thing to fail at. So let us be clear at the start. This lesson doesn't claim that calming down will regulate your cycle or balance your hormones. Research on that sort of question in PCOS is lacking.
        - The aim is smaller. Stress is unpleasant, and there is a free, portable thing that may ease it a little.
    - heading: What the trials show
      paragraphs:
        - In 2023, researchers pooled twelve randomised trials of breathing exercises, with 785 adults in all. People who did the exercises reported less stress than those who didn't. The effect was small to medium in size, and the results for anxiety and low mood were similar.
        - The authors also added a warning that you don't often see. They urged caution, so that the hype would not run ahead of the evidence. A fair summary is that it may help you to feel somewhat better, and is unlikely to transform your life.
    - heading: One way to do it
      paragraphs:
        - Sit or lie in any comfortable position. Breathe in gently for a count of about four, then out for about six, as if you were cooling a spoonful of soup. The breaths should be slow and not especially big. Carry on for a minute or two.
        - The numbers aren't important, so shorten them if you feel short of air. Your mind will wander, and when it does you just pick up the count again. If you feel dizzy, go back to breathing normally.
        - Try it first when you are already fairly calm. It will then be familiar when you want it, in a waiting room or at three in the morning.
    - heading: If it isn't for you
      paragraphs:
        - Some people find that watching their breath makes them more tense. If so, stop, and turn your attention outwards instead, to the sounds in the room or your feet on the floor. And when stress has a cause that could be changed, breathing is no substitute for help with changing it.
  evidence: Most of the trials had a moderate risk of bias and relied on people's own ratings. They were not specific to PCOS, and the counts suggested here are only one of many methods.
  suggestion: Try the routine called Five slow minutes once today, and notice whether you feel any different afterwards.
  sources: [breathwork_review, lifestyle_review]

- id: when_food_feels_hard
  title: When food feels hard
  summary: Disordered eating is more common with PCOS, and an app like this one isn't right for everybody.
  illustration: tea
  goals: []
  phase: build
  sections:
    - heading: More common than people say
      paragraphs:
        - A review of 20 studies, covering almost 29,000 women with PCOS, found that the odds of an eating disorder were about one and a half times those of other women. Signs of disordered eating were more common in smaller and larger bodies alike. You can't tell by looking at someone, and that includes yourself.
        - This puts people with PCOS in a difficult position, because so much of the advice that they get is about food. The review's lead author has said that clinicians should check for eating problems before giving lifestyle advice, since that advice can get in the way of recovery.
    - heading: Some questions to ask yourself
      paragraphs:
        - These aren't a test, and they can't diagnose anything. Does thinking about food take up more of your day than you would like? Do you sometimes feel out of control when you eat, or try to make up for it afterwards? Do you eat in secret, or turn down plans because of what might be served? Does breaking a food rule leave you feeling ashamed?
        - If any of them struck home, it is worth talking to a GP. You don't have to be sure, and you don't have to be ill enough. You could start with, "I'm worried about my relationship with food, and advice about diet makes it worse."
    - heading: Tracking can be part of the problem
      paragraphs:
        - In one study of 105 people with an eating disorder, about three quarters had used a popular food-tracking app. Nearly three quarters of those felt that it had contributed to their illness.
        - We take that seriously. Logging meals here is optional, and everything about your cycle and symptoms works without it. Under Hide numbers in your profile, you can remove the figures that you would rather not see. The meal plan is a set of ideas, never a limit on what or how much you may eat.
        - If you have a plan from an eating disorder team, it comes before anything here. And if the most helpful thing would be to put this app away for a while, please do.
  evidence: The review shows a link and not a cause. The tracking study was small and asked people who were already ill to look back, so it can't say how apps affect everyone.
  suggestion: Notice how you feel just after you next log a meal. If it is anxious or guilty, take a week off from logging food.
  sources: [eating_disorder_review, eating_disorder_screening, tracking_study]

- id: inositol
  title: What we know about inositol
  summary: The best-known PCOS supplement has some promising results and a lot of uncertainty.
  illustration: pill
  goals: []
  phase: build
  sections:
    - heading: Why you keep hearing about it
      paragraphs:
        - Inositol is sold as a powder or capsule, mainly in two forms called myo-inositol and D-chiro-inositol. Among the many supplements marketed for PCOS, it has produced the most promising findings. That is a real distinction, though the competition is not strong. Results for other supplements and herbal remedies have so far been inconsistent.
    - heading: Two reviews, two tones
      paragraphs:
        - One review of 26 trials was encouraging. It found that people taking inositol were about 1.8 times as likely to have regular cycles as those taking a dummy treatment. This is the kind of figure that tends to appear in adverts.
        - Another review was carried out for the 2023 international guideline. It covered 30 trials with 2,230 people, and was much more reserved. It found benefits for some metabolic measures, and a possible benefit for ovulation with D-chiro-inositol. For other outcomes, there may be no effect.
        - The same review compared inositol with metformin. Metformin may do better for some things, including unwanted hair growth. Myo-inositol caused fewer stomach and bowel side effects.
        - When careful teams look at the same field and come away with different impressions, it usually means that the underlying trials aren't yet good enough to settle the matter. The fairest description is that the evidence is limited and mixed.
    - heading: If you are thinking about it
      paragraphs:
        - This app doesn't recommend a product or a dose. A pharmacist or your clinician can talk it through, and should know about it if you take other medicines, are having fertility treatment, or could be pregnant. Don't swap it for something prescribed without asking.
        - Before you buy, decide what you are hoping will change, how you would know, and how long you are prepared to pay to find out. With long cycles, it can take many months to tell a real change from your usual ups and downs. Ticking it off in the app each day will show when you started.
        - If you already take it and feel that it helps, nothing here says that you are wrong. If you can't afford it, you aren't missing a proven treatment.
  evidence: The evidence is limited and mixed. The two reviews reached different conclusions about how much inositol helps.
  suggestion: Add up what you spend on supplements in a month, and write beside each one what you take it for.
  sources: [inositol_guideline_review, inositol_review, lifestyle_review]

- id: metformin
  title: Living with metformin
  summary: The side effects to expect, the vitamin to watch, and the questions to ask.
  illustration: pill
  goals: []
  phase: build
  sections:
    - heading: Why it comes up
      paragraphs:
        - Metformin is best known as a medicine for type 2 diabetes, and it is also prescribed in PCOS. Being offered it doesn't mean that you have diabetes, and not being offered it doesn't mean that you are missing out. Whether it suits you is a decision for you and your prescriber. This lesson is about the practical side, in case you take it now or do one day.
    - heading: Your stomach
      paragraphs:
        - The familiar side effects are nausea, diarrhoea, vomiting and wind. They are not pleasant to talk about, and so people often put up with them in silence, plan their days around toilets, or quietly stop taking the tablets.
        - It is better to say something. Tell your prescriber or pharmacist what is happening and ask what could be adjusted. Don't change the dose yourself. If you are being sick repeatedly or feel very unwell, get advice the same day.
        - A record helps here. If you log nausea or diarrhoea along with the date of any change in dose, you can show whether things are settling. Note any big change in what you eat as well, since a sudden increase in beans could muddy the picture.
    - heading: Vitamin B12
      paragraphs:
        - The UK medicines regulator advises that metformin commonly lowers the level of vitamin B12. The chance is greater with higher doses and with longer use, so it can become an issue years after you stopped thinking about side effects.
        - The signs to report include extreme tiredness, a sore tongue, and pins and needles. Tiredness in particular is easy to put down to PCOS. If you notice any of these, ask for medical advice and mention that you take metformin.
    - heading: Questions for a review
      paragraphs:
        - Repeat prescriptions can roll on for years without anyone revisiting them. It is reasonable to ask what the medicine is meant to be doing for you, and how you will both know whether it is working. Ask whether your B12 should be tested, and when. And ask what to do if you become pregnant, or want to, so that you have the answer before you need it.
  evidence: These side effects are well documented. This lesson doesn't cover every risk or say whether metformin is right for you, so read the leaflet that comes with it.
  suggestion: If you take metformin, find out whether your B12 has ever been checked. If you don't take it, there is nothing to do today.
  sources: [metformin_effects, metformin_b12, inositol_guideline_review]

- id: numbers_are_estimates
  title: Every number is an estimate
  summary: Calorie figures look exact. Knowing how rough they are can loosen their grip.
  illustration: chart
  goals: [weight]
  phase: build
  sections:
    - heading: False precision
      paragraphs:
        - When a screen says that lunch had 487 calories, the last digit gives an impression that someone measured it. Nobody did. An app guessed what the food was, guessed how much of it there was, and looked up an average for that food in a table. Each of those steps adds some error.
        - A photo can't show how much oil went into the pan, what lies under the top layer, or how deep the bowl is. Two plates of curry can look identical and be quite different.
    - heading: How far out?
      paragraphs:
        - In a preliminary study at the US National Institutes of Health, researchers weighed 102 meals and ran pictures of them through four photo apps. According to a report of the findings, the apps came in low by about 250 to 345 calories a meal, and missed about 30 grams of fat.
        - This app wasn't among them, but it faces the same limits, which is why figures from a photo are labelled as estimates. The recipe figures are calculated from ingredients and should be closer, though your onion and your tablespoon will not be the same as ours.
    - heading: What the numbers are good for
      paragraphs:
        - One response would be to weigh every mouthful. We don't suggest it. Close tracking has its own risks, and in one study most people with an eating disorder who had used a calorie counter felt that it had contributed.
        - Rough figures are still useful for rough questions. Do your breakfasts usually include some protein? Is there more fibre in your week than there was a month ago? Do the days on which you skip lunch end with you feeling dreadful? You can answer all of those with numbers that are a fair way out.
        - What they can't do is tell you that you have had enough to eat. If the screen says that you have and your body says that you haven't, remember which of them was guessing. A difference of fifty calories between two days means nothing at all, and certainly isn't a verdict on how you did.
  evidence: The photo study was preliminary, and this account relies on a news report of it. The tracking study was small and included only people with eating disorders.
  suggestion: Hide calories in your profile for three days, and see whether you miss them.
  sources: [photo_estimates, tracking_study]

- id: fertility_help
  title: If you need help to conceive
  summary: What fertility treatment for PCOS usually involves. It seldom starts with IVF.
  illustration: blossom
  goals: [fertility]
  phase: build
  sections:
    - heading: The usual obstacle
      paragraphs:
        - Some people leave the appointment at which they were diagnosed believing that they can't have children. That isn't what the diagnosis means. The usual difficulty in PCOS is a specific one, which is that the ovaries don't release an egg every month. Fewer eggs released means fewer chances in a year, and less idea of when they are.
        - Treatment is aimed at that step, and it tends to go in stages, beginning with the simplest.
    - heading: Tablets first
      paragraphs:
        - The first stage is usually called ovulation induction. It uses a medicine to help an egg to be released, so that you can conceive in the ordinary way. The two main ones are letrozole and clomifene. Metformin is sometimes given alongside.
        - Which is offered first has changed over time and differs between clinics, and a UK trial was set up to compare them, with and without metformin. It is reasonable to ask why your clinic prefers one, how you will be monitored, and what the risks are. These medicines need a specialist's supervision, so please don't buy them online.
    - heading: If those don't work
      paragraphs:
        - The next options include hormone injections, or keyhole surgery on the ovaries. IVF generally comes after these. It may be suggested sooner if there is another reason for it, such as blocked tubes or a problem with sperm. That is why a clinic will want to look at more than your PCOS, and to test a partner too if you have one.
        - A 2015 review put the chance of a birth, added up over repeated cycles of tablets or injections, at about 70 per cent. That is an encouraging figure, but it is an average from research, and not a promise. Your own clinic can give you a better idea.
    - heading: Looking after yourself meanwhile
      paragraphs:
        - If your periods are far apart or absent, tell your GP now that you want to conceive, and ask when you can be referred. Bring your dates.
        - Waiting is hard, and so are other people's announcements. You are allowed to skip the baby shower. Ask whether the clinic offers counselling, and don't save it for a crisis.
  evidence: The broad order of treatments is well established. The review dates from 2015, so its figures and its choice of first medicine may not match current practice.
  suggestion: Write down your three biggest questions about fertility, and take them to a clinician instead of a search engine.
  sources: [ovulation_trial, fertility_review, tommys_fertility]
