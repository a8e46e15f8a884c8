- id: what_pcos_is
  title: What PCOS is, and isn't
  summary: One name covers many different experiences, and it has little to do with cysts.
  illustration: bulb
  goals: []
  phase: foundation
  sections:
    - heading: A common condition with a misleading name
      paragraphs:
        - Polycystic ovary syndrome affects between 10 and 13 in every 100 women of reproductive age. In a full bus or a large office, you are very unlikely to be the only one, even if nobody has ever mentioned it.
        - The name has confused people for a long time. The so-called cysts are follicles, the small sacs in which eggs develop, that have not matured. In May 2026 a group of experts was reported to have agreed a new name, polyendocrine metabolic ovarian syndrome. So PCOS is now also called PMOS, and you may see either on a letter or a leaflet. They mean the same thing.
    - heading: Two out of three
      paragraphs:
        - In adults, clinicians look for three features. The first is irregular cycles. The second is a higher level of androgens, hormones such as testosterone, which can show in a blood test or as acne and extra hair. The third is many follicles on an ultrasound scan, and a blood test called AMH can now be used in place of that scan.
        - A diagnosis needs two of the three. That is why two people with PCOS can have so little in common. One may have long gaps between periods and clear skin. Another may bleed every month and spend years dealing with facial hair. Neither has a more real version than the other, and a scan on its own can't settle the question.
    - heading: More than periods
      paragraphs:
        - PCOS is a long-term condition, and good care looks beyond the ovaries. It includes blood pressure, tests of how your body handles sugar, and questions about mood and sleep. That list can sound alarming when you first meet it. It is better thought of as the things that you are entitled to ask about.
        - It also explains why your plan ranges over food, movement, rest and appointments. You don't need to work on all of them, and certainly not at once. This app can't tell you whether you have PCOS, and it doesn't replace your clinician. What it can do is help you notice what your own version looks like, and describe it clearly.
  evidence: The three features are widely agreed. Much of the research behind the international guideline is of low to moderate quality, so advice may change. The new name comes from reports of the agreement, not from the paper itself.
  suggestion: Write down the two or three parts of PCOS that affect your days most. They are a better guide to where to begin than any general list.
  sources: [guideline_2023, cmaj_review, guideline_summary, pmos_name]

- id: small_habits
  title: Small enough to do on a bad day
  summary: Habits take longer to form than people say, and a missed day doesn't undo them.
  illustration: seedling
  goals: []
  phase: foundation
  sections:
    - heading: Longer than three weeks
      paragraphs:
        - You may have heard that a habit takes 21 days. When a psychologist at University College London put that idea to the test, it didn't hold. She asked 96 students to choose one healthy thing, such as drinking a bottle of water with lunch, and to repeat it every day for twelve weeks.
        - On average it took about nine and a half weeks for the action to feel automatic, and for some people it looked set to take several months. So if something still needs effort a month into your plan, nothing has gone wrong. You are about where most people would be.
    - heading: Missing a day made little difference
      paragraphs:
        - The most comforting finding was about lapses. Skipping a day or two did not stop the habit from forming. People picked it up again and carried on from roughly where they had been.
        - This matters when you live with a condition that has good and bad weeks. There will be days of cramps, poor sleep or low mood when a walk is not going to happen. Your plan has no penalty for those days, and nothing piles up for you to catch up on. Tomorrow simply has its own short list.
    - heading: Give it a place to live
      paragraphs:
        - Look again at the example from the study. It was not a vow to drink more. It was a bottle of water, with lunch. The action was small and specific, and it was attached to something that already happened every day, so that lunch itself became the reminder.
        - You can borrow that shape. After I put the kettle on, I will stretch. When I get into bed, I will do my check-in. Choose an anchor that survives weekends and days off, because a cue that only exists at your desk will vanish every Saturday.
        - Then shrink the action until it seems almost silly. Ask whether you could still do it on the most tiring day of last month. If the answer is no, halve it. You can always do more when you feel like it, but the small version is the one that you are practising.
  evidence: This comes from one small study of students, who were not chosen for having PCOS. Take the nine and a half weeks as a rough guide. The advice on choosing an anchor is practical suggestion, not a research finding.
  suggestion: Finish this sentence with something that takes under two minutes. "After I brush my teeth, I will…"
  sources: [habit_study]

- id: no_single_diet
  title: There is no PCOS diet
  summary: No way of eating has been shown to beat the others, which leaves you free to choose.
  illustration: salad
  goals: []
  phase: foundation
  sections:
    - heading: What the trials found
      paragraphs:
        - Search for PCOS and food, and within minutes you will have been told to give up bread, milk, fruit or all three. The advice is confident, and it often contradicts itself.
        - Researchers have compared diets with more protein, with less carbohydrate, and with different kinds of fat. A review of this work found that the approaches generally had similar effects on PCOS, and that there is only limited evidence for recommending any particular one. International guidelines therefore give people with PCOS the same healthy-eating advice as everybody else.
        - That can feel like a let-down if you were hoping for an answer. It is also good news. You don't have to cut out carbohydrate, gluten or dairy because of PCOS. If you avoid a food for an allergy, another condition, your faith or your own preference, that is a separate matter, and your plan will respect it.
    - heading: What ordinary advice looks like
      paragraphs:
        - The NHS Eatwell Guide suggests that fruit and vegetables make up just over a third of what you eat, and that fresh, frozen, tinned and dried all count. Starchy foods such as potatoes, rice and bread make up about another third, in higher-fibre versions where you can. The rest includes protein foods such as beans, fish, eggs and meat.
        - One line in the guide is easy to miss. You do not need to get this balance at every meal. It is something to aim for across a day, or even across a week. A dinner of toast is just one part of a much bigger picture.
    - heading: Start from what you already cook
      paragraphs:
        - Because no pattern wins, the useful questions are personal ones. Do you like it? Can you afford it? Can you share it with the people you live with? A family's dal, jollof or shepherd's pie can all be part of eating well.
        - It usually helps to think about adding before you think about removing. The meal score in this app works the same way. It is our own rule of thumb and not a medical measure, and you can hide it in your profile if it isn't helpful.
  evidence: The evidence on diet in PCOS is limited. It shows no clear winner so far, which is not the same as proving that all diets are equal for everyone.
  suggestion: Think of a dinner that you make often. What one thing could you add to it, without taking anything away?
  sources: [lifestyle_review, eatwell_guide]

- id: counting_a_cycle
  title: How to count a cycle
  summary: What day one means, what counts as irregular, and why the long cycles belong in your record.
  illustration: calendar
  goals: [cycle_regularity, fertility]
  phase: foundation
  sections:
    - heading: From first day to first day
      paragraphs:
        - A cycle runs from the first day of one period to the first day of the next. The bleeding days are part of it. If one period starts on 1 March and the next on 10 April, that cycle lasted 40 days, however long you bled for.
        - This means that you always have one fewer cycle than you have start dates. Three periods give you two cycles. When they are months apart, it can take most of a year to collect enough to see a pattern, so any past dates that you can find are worth adding.
        - In this app, spotting is logged as a symptom and doesn't begin a new cycle. If you aren't sure which you had, record what you saw and add a note. You can change it later.
    - heading: What irregular means
      paragraphs:
        - The international PCOS guideline, as others summarise it, calls adult cycles irregular when they are shorter than 21 days or longer than 35, or when there are fewer than eight in a year. A single cycle of more than 90 days counts too.
        - The limits are looser in the first three years after periods begin. In the very first year, irregularity is expected.
        - You may meet different numbers elsewhere. The international federation of gynaecologists describes a usual cycle as 24 to 38 days, with up to about a week or so between your shortest and longest. The two definitions were written for different purposes. A 37-day cycle falls inside one and outside the other, which shows that these are lines drawn for clinicians and not marks for you.
    - heading: Length and steadiness are different things
      paragraphs:
        - Cycles of 44, 45 and 46 days are long but steady. Cycles of 26, 58 and 41 days have a similar average and are far harder to plan around. An average alone hides that difference, and so the app shows a window as well as a date.
        - It can be tempting to leave out a very long gap because it looks like a mistake. Please keep it. It may be the most useful thing in your record when you next see a clinician.
  evidence: These ranges are agreed by experts, and expert groups disagree a little. The guideline's figures here come from a published summary of it. None of them applies while you use hormonal contraception.
  suggestion: Look through your calendar, messages or photos for the start of one earlier period, and add it.
  sources: [guideline_cycles, normal_cycles]

- id: how_much_movement
  title: Some is better than none
  summary: Where the 150-minute figure comes from, and why ten minutes is a real start.
  illustration: shoe
  goals: []
  phase: foundation
  sections:
    - heading: The number and the sentence beside it
      paragraphs:
        - The World Health Organization advises adults to do 150 to 300 minutes of moderate activity a week, or half as much if it is vigorous, along with regular strength work. If you are doing very little at the moment, that can sound so far away that there seems no point in starting.
        - The same guideline says something else just as firmly. Some activity is better than none. It also advises sitting less. The weekly figure is somewhere to head towards, and nothing magic happens at the 150th minute.
        - Your plan may add up to less than that, because it fits the time that you said you have. Whatever else you do counts as well, whether it is walking to the station, digging the garden or dancing in the kitchen.
    - heading: What it does in PCOS
      paragraphs:
        - A review of 18 trials in women with PCOS found that exercise improved fitness and brought small improvements in insulin and cholesterol levels, compared with usual care. It did not find a clear effect on everything that was measured, including blood pressure and fasting blood sugar.
        - You may have seen warnings that some kinds of exercise are wrong for PCOS, or promises that one kind is the secret. The researchers who wrote the exercise section of the 2018 guideline were frank that the evidence was too thin for special rules. They based their advice on what is recommended for everyone. So you can choose by what you enjoy and what you can get to.
    - heading: Finding your level
      paragraphs:
        - A simple way to judge effort is to speak. If you can talk but couldn't sing, you are working at about a moderate level. If you can manage only a few words, it is vigorous. The same hill may be one on Monday and the other on Thursday, and either is fine.
        - Every step in our routines has an easier option. Taking it is part of doing the routine properly. Stop if you feel pain, dizziness or unusual breathlessness, and check with a clinician first if you are pregnant, injured or have a heart condition.
  evidence: The general benefits of activity are well established. The trials in PCOS were small, and the reviewers rated the evidence on insulin and cholesterol as low or very low in quality.
  suggestion: List three kinds of movement that you don't dislike. Do five minutes of one of them today.
  sources: [who_activity, exercise_evidence, exercise_review]

- id: sleep_basics
  title: Giving sleep a fair chance
  summary: A few habits make sleep more likely, though none of them can force it.
  illustration: moon
  goals: [energy]
  phase: foundation
  sections:
    - heading: How much is enough
      paragraphs:
        - Adults need seven to nine hours on average. A better test than the clock is how you feel. If you wake reasonably rested and aren't sleepy during the day, you are probably getting what you need.
        - Disturbed sleep is more common in people with PCOS, and researchers note that it can make every other change harder. That will not surprise anyone who has tried to cook a new recipe or go for a walk after four hours in bed. If your nights are poor, it makes sense to begin here and let the rest wait.
    - heading: During the day
      paragraphs:
        - Sleep advice for GPs starts long before bedtime. Daylight and physical activity help to set your body clock, so a few minutes outside is worth having. If you nap, keep it under half an hour.
        - Caffeine, nicotine and alcohol are best avoided for four to six hours before bed. For an eleven o'clock bedtime, that puts the last coffee or strong tea at about five at the latest. Very hard exercise is also better done earlier than in the last few hours of the evening.
    - heading: At night
      paragraphs:
        - Aim for a similar bedtime each night, with a few things that you always do in the same order. But wait until you are sleepy before getting in. A quiet, comfortable room helps, and so does keeping television out of it.
        - If you have been lying awake for what feels like twenty minutes, get up. Go somewhere dim, do something dull, and come back when your eyes are heavy. It feels like the wrong thing to do, but it saves your bed from becoming the place where you lie and worry.
        - Shift work, small children and noisy neighbours can make much of this impossible. Use whichever piece you can, and don't count the others against yourself.
    - heading: When habits aren't enough
      paragraphs:
        - A short run of bad nights is normal and usually passes within a few weeks. Talk to a GP if it has gone on for months, if you are tired all the time, or if changing your routine hasn't helped.
  evidence: These are standard tips for the general population. There has been very little research on whether improving sleep changes PCOS symptoms themselves.
  suggestion: Choose just one of these changes and keep it for a week before you judge it.
  sources: [hse_sleep, sleep_advice, lifestyle_review]

- id: caring_for_acne
  title: Being gentle with acne
  summary: Spots are not a sign of dirty skin, and scrubbing harder makes them worse.
  illustration: droplet
  goals: [skin]
  phase: foundation
  sections:
    - heading: It isn't something that you did
      paragraphs:
        - Acne is one of the recognised features of PCOS, and it can carry on well past the age at which you were promised it would stop. It comes from inflamed glands in the skin. NHS advice is blunt that it is not caused by a lack of cleanliness.
        - That is worth holding on to, because the natural response to a breakout is to wash more, scrub harder and buy something that stings. All three tend to leave skin dry and irritated, with the spots still there.
    - heading: A short routine
      paragraphs:
        - Wash once or twice a day with lukewarm water and a mild cleanser. Hot water, rough flannels and gritty scrubs can make things worse. Your fingertips are enough.
        - For moisturiser, make-up and sun cream, avoid oil-based products and look for the word non-comedogenic, which means less likely to block pores. Take make-up off at the end of the day. None of this needs to be expensive.
        - Squeezing and picking raise the chance of scars. Most people know that and do it anyway, often without noticing. It may be easier to change the situation than to rely on willpower, for instance by putting the magnifying mirror away.
    - heading: Treatments need weeks
      paragraphs:
        - A pharmacist can suggest treatments without an appointment. Tell them if you are pregnant or trying to be, so that they can choose something suitable. Many treatments irritate at first, and they may advise starting on alternate days. One common ingredient, benzoyl peroxide, bleaches towels and pillowcases.
        - Expect to wait six to eight weeks before you see a change. This is where many people give up, switching products every fortnight so that none has time to work. If a treatment does help, the usual advice is to keep going for several months.
    - heading: When to see a GP
      paragraphs:
        - Book an appointment if your spots are deep and painful, if the acne is severe, or if it is getting you down. Distress is reason enough. Effective treatments exist, and starting early can prevent or reduce scarring, so you needn't wait until you have tried everything on the shelf.
  evidence: This is standard advice for acne in general, not specific to PCOS. Gentle care avoids making acne worse, but it often isn't enough to clear it.
  suggestion: If you start a treatment, put a note in your calendar for eight weeks later, and save your verdict until then.
  sources: [nhs_acne, acne_self_care]

- id: before_pregnancy
  title: Before you start trying
  summary: A few things are worth doing early, especially when your cycle gives little warning.
  illustration: seedling
  goals: [fertility]
  phase: foundation
  sections:
    - heading: Why early matters more for you
      paragraphs:
        - With PCOS, the ovaries don't always release an egg each month, and it can take longer to get pregnant. It can also happen sooner than you expect. When a gap of two months between periods is ordinary for you, a missed period is not much of a signal, and you could be some weeks pregnant before you think to test.
        - So it makes sense to get the basics in place before you begin. And if you don't want to be pregnant just yet, keep using contraception. Irregular cycles are not protection, and neither is this app.
    - heading: Folic acid
      paragraphs:
        - The NHS recommends a daily folic acid supplement whenever there is a chance that you might get pregnant, and until you are twelve weeks along. It lowers the risk of neural tube defects such as spina bifida. One NHS trust suggests starting at least three months before you try.
        - Some people are advised to take a higher dose, which comes on prescription. They include those with diabetes, those with a family history of neural tube defects, and those who take certain medicines. A pharmacist or GP can tell you which dose is right for you.
        - If you find that you are pregnant and haven't been taking it, the NHS advice is not to worry, and to start straight away.
    - heading: One appointment, several questions
      paragraphs:
        - If you have a long-term condition or take prescription medicines, book a conversation before you start trying. Bring a list of everything that you use, including supplements and skin treatments. Ask which to continue and which to change, and don't stop a prescribed medicine on your own.
        - Smoking reduces fertility and raises the risk of miscarriage and early birth, and alcohol can harm a developing baby. If either is part of your life, ask for support. Clinicians have this conversation every day.
        - It is also a good moment to show your cycle dates and ask how long you should try before coming back. Agreeing that now can spare you months of wondering whether it is too soon to make a fuss.
  evidence: The advice on folic acid and smoking is well established and applies to everyone planning a pregnancy. No checklist can guarantee a pregnancy, and a delay is not a sign that you prepared badly.
  suggestion: Make your list of medicines and supplements today, so that it is ready for a pharmacist or GP.
  sources: [nhs_planning_pregnancy, preconception_care, tommys_fertility]

- id: weight_on_your_terms
  title: Weight, on your terms
  summary: What a modest change can do, and what helps even when the scales stay still.
  illustration: scales
  goals: [weight]
  phase: foundation
  sections:
    - heading: You are not imagining it
      paragraphs:
        - In a survey of nearly 1,400 women with PCOS, the most common concern was difficulty losing weight. More than half named it. Many have been told to lose weight as though the thought had never crossed their minds, and sent away with nothing else.
        - If you chose weight as a goal, you can change that choice whenever you like. It is one of several reasonable things to work on, and it isn't the price of being taken seriously.
    - heading: What the research suggests
      paragraphs:
        - For people at a higher weight who want to lose some, reviews report that a loss of 5 to 10 per cent can help ovulation to return. That is usually described as happening over about six months. It is a smaller and slower change than most diets advertise, and it doesn't depend on reaching any ideal figure.
        - A Cochrane review of 15 small studies found that changes to diet and exercise may lead to weight loss and lower androgen levels in some people. The words "may" and "some" are theirs. Bodies respond differently to the same effort.
        - Summaries of the guideline add an important point. Healthy habits bring benefits even when weight doesn't change. A stronger body and regular meals are not wasted because a number stayed where it was.
    - heading: How your plan handles it
      paragraphs:
        - A plan with a weight goal never aims for more than half a kilogram a week, or more than a tenth of your starting weight. Those limits are our own cautious choices. The meals are not designed as a calorie deficit, and the portions are a starting point. If you are hungry, eat more.
        - The milestones on your graph are aims and not forecasts. Single readings jump about, so look at the direction over a month or more. There is no need to weigh yourself daily.
        - If you notice that the number is setting your mood, or that you are skipping meals to move it, that is a reason to step back. You can hide weight in your profile and choose another goal, and it is worth telling your GP how you feel.
  evidence: The studies are small and the Cochrane reviewers rated them as low in quality. The 5 to 10 per cent figure and the guideline's advice come from summaries of those papers.
  suggestion: Choose one sign of progress that isn't a number on the scales, such as climbing the stairs more easily.
  sources: [cmaj_review, guideline_lifestyle, cochrane_lifestyle, diagnosis_survey]

- id: why_fibre_helps
  title: Why fibre helps
  summary: Most of us eat about two thirds of what is advised, and the gap is easier to close than it looks.
  illustration: broccoli
  goals: []
  phase: foundation
  sections:
    - heading: What it does
      paragraphs:
        - Fibre comes from plants. Eating enough of it helps to lower the risk of heart disease, type 2 diabetes and bowel cancer. Day to day, it helps digestion, prevents constipation and makes a meal more satisfying.
        - None of that is special to PCOS. But PCOS does raise the chance of type 2 diabetes, so fibre is one piece of general advice that is particularly worth having. It also has the pleasant feature of being about eating more of something.
    - heading: Thirty grams
      paragraphs:
        - Adults in the UK are advised to aim for at least 30 grams a day, and the average is about 20. You don't need to count. It is enough to know where the big helpings are.
        - Pulses are the easiest win. Lentils, chickpeas and beans can go into a stew, curry or salad that you were making anyway, and tinned ones need no soaking. Next come the staples, because you eat them so often. Brown rice, wholemeal bread and potatoes in their skins all bring more than their paler versions. Fruit, vegetables, nuts and seeds fill in the rest. Choose whichever suit your own diet.
        - On a packet, look at the column for 100 grams. Three grams of fibre makes a food a source of it, and six grams makes it high in fibre. Two loaves that look equally brown can be surprisingly far apart.
    - heading: Go gently
      paragraphs:
        - Fibre draws water into the bowel, so drink plenty as you eat more of it. Large amounts can cause bloating, wind and diarrhoea, particularly if you have irritable bowel syndrome. If you have a gut condition, follow the advice that you have been given for it.
        - Several recipes in this app are generous with beans. If that is new to you, start with a smaller helping and something familiar alongside, and build up over a few weeks. A bloated evening is a sign to slow down. It doesn't mean that you have to give up on them.
  evidence: The links between fibre and long-term health come from research in the general population. They don't show that fibre will change your cycle, skin or other PCOS symptoms.
  suggestion: Pick the starchy food that you eat most often, and compare the fibre in two versions of it next time you shop.
  sources: [nhs_fibre]

- id: long_gaps
  title: When a period doesn't come
  summary: Three months without a period is the point at which to book an appointment.
  illustration: bell
  goals: []
  phase: foundation
  sections:
    - heading: A gap that is easy to ignore
      paragraphs:
        - If periods are painful or inconvenient, a long break from them can feel like the one perk of PCOS. And when gaps have been normal for you since your teens, it may never occur to you to mention them. There is one good reason to keep count all the same.
        - The lining of the womb builds up during a cycle and is shed in a period. When periods are very infrequent, the lining can become thicker than it should. Over time, that raises the risk of cancer of the womb lining.
        - That is a frightening word to meet in a lesson, so it is worth being clear. This is a risk that builds over time, and one long cycle doesn't mean that something is wrong with your womb. It is also a risk that clinicians know how to reduce.
    - heading: The rule of thumb
      paragraphs:
        - NHS practices advise getting in touch if you go three months without a period, or have fewer than four in a year. It is a routine appointment and not an emergency. A clinician can prescribe something to bring on a bleed, and talk with you about protecting the lining in future.
        - If there is any chance that you could be pregnant, take a test first. It is possible to release an egg during a long cycle without knowing.
        - The rule doesn't apply in the same way if you are pregnant, breastfeeding or using hormonal contraception. You can mark those times as a pause in the app, and it will stop counting.
    - heading: What to say
      paragraphs:
        - You don't need a speech. Something like this will do. "I have PCOS, my last period started on this date, and I've had three in the past year. Do I need anything to protect my womb lining?"
        - The app shows a quiet notice when you reach 90 days, so you needn't keep the tally in your head. It only knows what you have logged, though. If a period came and went unrecorded, add it when you remember.
  evidence: The three-month mark is a widely used clinical rule of thumb and not a sharp line between safe and unsafe. Your own clinician may suggest a different plan for you.
  suggestion: Check the date on which your last period started. If it was three months ago or more, ask for an appointment this week.
  sources: [pcos_and_periods, pcos_practice_advice]

- id: what_a_plan_can_do
  title: What a plan can and can't do
  summary: An honest look at lifestyle advice, so that you don't blame yourself for its limits.
  illustration: compass
  goals: []
  phase: foundation
  sections:
    - heading: The first thing that everyone is told
      paragraphs:
        - Guidelines put food, activity and everyday habits first in the care of PCOS. From the confidence with which that advice is given, you might assume that it rests on large trials with clear results. The real picture is more modest.
        - In 2019, Cochrane, an independent group that assesses medical evidence, gathered the trials that compared lifestyle programmes with little or no treatment. There were 15, with 498 participants between them. Everyone who took part would fit in one lecture theatre.
        - The results suggested that a healthy lifestyle may lower androgen levels in some people. The effect on blood sugar was doubtful. And not one of the studies had looked at whether it made cycles more regular, or at births or miscarriages, which are the very things that many people most want to know.
    - heading: So why bother?
      paragraphs:
        - A question that hasn't been studied has not been answered with a no. And the ordinary reasons to eat well, move and sleep still apply to you. Other reviews have found that exercise improves fitness and the body's response to insulin in PCOS. Feeling stronger, or having dinner sorted on a tiring day, is worth something in its own right.
        - What the evidence doesn't support is the idea that PCOS can be cured by trying hard enough. It is a long-term condition. You could follow every part of this plan and still have a 70-day cycle or a painful breakout. That would not be a failure of effort.
    - heading: Reading your graph
      paragraphs:
        - The milestones in your plan are aims. They give the weeks a direction, but nobody can promise that your body will follow the dotted line. If it goes its own way, you have still learned something, and you have a clear record to show a clinician.
        - Habits and medical treatment aren't rivals, either. You don't have to earn a prescription by completing a plan first, and taking medicine is not the lazy option. Many people use both, in proportions that change over the years.
  evidence: The Cochrane reviewers rated the evidence as low in quality, and their search ended in March 2018. Newer studies may fill some of the gaps.
  suggestion: Decide what would make these weeks worthwhile even if your graph stayed flat.
  sources: [cochrane_lifestyle, lifestyle_review, cmaj_review]
