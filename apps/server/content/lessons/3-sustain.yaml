- id: movement_and_cramps
  title: Can movement ease cramps?
  summary: Regular exercise may reduce period pain, and you needn't do it while you are hurting.
  illustration: blossom
  goals: [cycle_regularity]
  phase: sustain
  sections:
    - heading: A suggestion that nobody wants
      paragraphs:
        - When you are folded round a hot-water bottle, being told that exercise would help is unlikely to go down well. As it happens, the research doesn't ask you to go for a run at that moment. What it tested was rather different.
        - A Cochrane review in 2019 found twelve trials, with 854 women who had period pain. Compared with doing nothing, exercise appeared to bring a large reduction in how intense the pain was. It was more than twice the smallest change that people can usually notice.
    - heading: What they actually did
      paragraphs:
        - The participants exercised regularly throughout the month. Some of the studies even asked them not to exercise during their period. So the benefit, if it is real, seems to come from the habit and not from pushing through on the day.
        - Gentle activity such as yoga seemed to help, and so did energetic activity such as aerobics. Most programmes involved 45 to 60 minutes, at least three times a week. That is more than many people can fit in, and the reviewers couldn't tell whether less would work as well.
        - Only one trial compared exercise with anti-inflammatory painkillers. There is no good reason here to give up pain relief that works for you.
    - heading: When you can't predict the day
      paragraphs:
        - Advice about matching your workouts to each phase of the cycle is of little use when you don't know whether your period is three days or three months away. A steady routine has the advantage that it needs no forecast.
        - When your period does arrive, go by how you feel. You might carry on as usual, swap to one of the period routines in the Library, or do nothing. Those routines are there for comfort, and haven't been tested as treatments.
    - heading: Pain that needs more
      paragraphs:
        - The trials were about ordinary period pain, with no other condition behind it. If pain regularly stops you from working, studying or sleeping, see a GP, and don't assume that it is just part of PCOS. If it is severe or unusual for you and painkillers don't help, get urgent advice.
  evidence: The reviewers say that exercise may help, not that it will. The trials were small, were not about PCOS, and reported little on safety or quality of life.
  suggestion: Choose now what you will do on the first day of your next period, and save it to your favourites if it is a routine.
  sources: [cochrane_period_pain, nhs_period_pain]

- id: better_appointments
  title: Getting more from ten minutes
  summary: How to prepare for an appointment so that you leave with a plan.
  illustration: speech
  goals: []
  phase: sustain
  sections:
    - heading: If it has gone badly before
      paragraphs:
        - In an international survey of 1,385 women with PCOS, a third said that diagnosis had taken more than two years. Nearly half had seen three or more health professionals on the way. Only about one in six was satisfied with the information that she was given.
        - So if you have come out of an appointment feeling unheard, it probably wasn't because you explained yourself poorly. It shouldn't be your job to make up for a rushed system. A little preparation can tilt the odds all the same.
    - heading: Before you go
      paragraphs:
        - PCOS touches so many things that it is tempting to bring them all. Choose the one or two that matter most, and ask for a longer appointment if there are more.
        - For each, prepare a sentence that says what is happening, for how long, and what it stops you from doing. For example, "I've been exhausted on most days since October, and I've stopped going out after work."
        - Bring your recent period dates, a list of your medicines and supplements, and any test results. If you have the doctor report in this app, its first page is designed to be read on its own. A handwritten note does the job too.
    - heading: In the room
      paragraphs:
        - Say your main concern first, even if it is the embarrassing one. Things that are saved until your hand is on the door get the least time. Then say what you are hoping for, whether that is a test, a treatment, a referral or an explanation.
        - When something is suggested, ask what the other options are, and what would happen if you did nothing. If a request is turned down, you can ask for the reason, and what would need to change for the answer to be different. You may bring someone with you, and you may take notes.
    - heading: Before you leave
      paragraphs:
        - Repeat the plan back in your own words. Check how you will get any results, how long to try a treatment, and when to return. If you still feel dismissed, it is fine to book with someone else next time.
  evidence: The survey recruited through support groups, so it may over-represent people who had a hard time. The tips are practical suggestions and haven't been tested in trials.
  suggestion: Write your opening sentence for your next appointment, and say it aloud once.
  sources: [diagnosis_survey, cmaj_review]

- id: reading_results
  title: Making sense of blood tests
  summary: What the common tests are for, and why your result can't be compared with a stranger's.
  illustration: test_tube
  goals: []
  phase: sustain
  sections:
    - heading: When the number arrives first
      paragraphs:
        - Results now often appear on your phone days before anyone explains them, sometimes with an alarming mark beside one. It helps to know roughly what each test is for. It helps even more to know why this app stores your results and never interprets them.
    - heading: Three kinds of test
      paragraphs:
        - Some tests look at androgens. Testosterone is usually measured together with a protein called SHBG, and the two may be combined into a figure called the free androgen index.
        - Some are there to rule out other explanations for your symptoms. Thyroid hormone tests and prolactin belong to this group, so an ordinary result is useful information and not a wasted needle. You may read online about the ratio between two hormones called LH and FSH, but it is no longer used to diagnose PCOS.
        - Others look at your longer-term health. Blood sugar can be checked with a fasting sample, with a test called HbA1c, or with a glucose tolerance test, in which blood is taken two hours after a sugary drink. Cholesterol is often measured at the same time.
    - heading: Why comparisons mislead
      paragraphs:
        - The expected range for androgens depends on the method that the laboratory uses. The same sample could be flagged in one place and pass in another. So the only range that applies to your result is the one printed beside it.
        - Units differ too. Testosterone is reported in nanomoles per litre in the UK, and often in nanograms per decilitre in the US, where the same level gives a number nearly thirty times as large. A figure in a forum post may be on a different scale altogether.
        - The contraceptive pill changes androgen results as well. Make sure that whoever orders the test knows what you take, and don't stop anything for a test unless you are told to.
    - heading: What to keep
      paragraphs:
        - Record the value, the unit, the date and the laboratory's own range. If you are told only that everything was fine, you can ask for the figures. And if your results are in range but your symptoms continue, the symptoms still deserve attention.
  evidence: The effect of laboratory methods on results is well documented. The list of tests comes partly from a summary of UK guidance, and your clinician may have good reasons to choose differently.
  suggestion: Find your most recent results and log one of them, with its unit and range.
  sources: [androgen_testing, glucose_tests, pcos_tests]

- id: long_term_checks
  title: Looking after future you
  summary: A short list of checks is worth keeping up, even in years when PCOS is quiet.
  illustration: tree
  goals: []
  phase: sustain
  sections:
    - heading: It is easy to drop off the list
      paragraphs:
        - PCOS tends to get attention at particular moments, such as at diagnosis or when you want to get pregnant. In between, years can pass without anyone mentioning it. You move house, change surgery, and the diagnosis sinks to the bottom of your notes.
        - But it is a long-term condition, and it raises the chance of type 2 diabetes and of heart and circulation problems. Reading that can bring a lurch of dread. A raised chance describes a large group of people, and it doesn't tell you what will happen to you. The practical response is a few routine checks, so that you can stop thinking about it the rest of the time.
    - heading: What regular care includes
      paragraphs:
        - A review for Canadian doctors lists blood pressure, metabolic tests such as blood sugar and cholesterol, and screening for depression, anxiety and sleep apnoea. The first few are worth measuring because you can't rely on feeling a change in them.
        - Add your periods to the list. If you aren't using hormonal contraception and have fewer than four a year, or go three months without one, your womb lining may need protecting.
        - How often each check is needed depends on your earlier results, your family history and your plans. Ask your clinician for an interval, and ask whether the surgery will call you or whether you must book.
    - heading: Times to bring it up again
      paragraphs:
        - Mention PCOS when you register with a new doctor. Mention it when you are planning a pregnancy, and again to your midwife, because it raises the chance of diabetes in pregnancy. Tell your GP if a close relative develops diabetes or heart disease.
    - heading: Keeping it light
      paragraphs:
        - A system that depends on remembering will fail in a busy year. Tie it to something fixed, such as the month of your birthday. Once a year, look at when each check was last done and book whatever is due.
        - Keep the results in one place. A line of figures over ten years tells a clinician more than any single one, and you are the only person who is present at every appointment.
  evidence: These checks are widely recommended. The evidence on long-term risk is less complete, and estimates vary, so this lesson gives no figures or fixed intervals.
  suggestion: Set a yearly reminder in your phone's calendar, with the words "Am I due any checks?"
  sources: [cmaj_review, metabolic_overview, pcos_and_periods]

- id: weight_stigma
  title: When every answer is "lose weight"
  summary: You can have a weight goal and still expect care for everything else.
  illustration: speech
  goals: [weight]
  phase: sustain
  sections:
    - heading: A familiar appointment
      paragraphs:
        - You go in about your skin, or your periods, or a pain in your foot. You come out with advice about your weight, and the thing that you went in for hasn't been looked at. If that has happened, you may have put off going back.
        - This is one form of weight stigma, which means being judged or treated differently because of your size. A review of 68 papers by researchers at Monash University is reported to have found that it harms PCOS care for people of all sizes. Someone in a larger body may be offered nothing but a diet. Someone in a smaller one may be told that she doesn't look as if she has PCOS.
    - heading: What good practice looks like
      paragraphs:
        - Guidance for clinicians says that they should ask permission before raising weight. That makes it a conversation that you can agree to, postpone or decline. Summaries of the PCOS guideline also recognise that healthy habits help even without weight loss, so there is always more to discuss than the scales.
        - Sometimes weight is relevant to a decision, and a good clinician will explain why. Choosing it as a goal here doesn't oblige you to discuss it on every visit.
    - heading: Some words to borrow
      paragraphs:
        - To return to your reason for coming, try, "I'm happy to talk about that another time. Today I need help with my periods."
        - To find out what else is available, ask, "What would you suggest for someone smaller who had these symptoms?"
        - If you are asked to step on the scales, you can ask what the measurement is for. If it is needed, you can face the other way and ask not to be told the figure.
        - And if you do want help, be specific. "I've been working on this for months. What support can you offer beyond general advice?"
    - heading: The voice that comes home with you
      paragraphs:
        - After enough of these conversations, it is easy to start having them with yourself. Notice whether you are postponing things until you are a different size, such as swimming, new clothes or that appointment. None of them has to wait.
  evidence: The account of the Monash review comes from a news report, and the guideline's advice from a summary. The suggested phrases are our own.
  suggestion: Choose one of these sentences and keep it in your phone for your next appointment.
  sources: [stigma_report, weight_conversations, guideline_lifestyle]

- id: claims_online
  title: Sorting claims online
  summary: Four questions to ask before you believe, buy or give something up.
  illustration: compass
  goals: []
  phase: sustain
  sections:
    - heading: Why we all end up there
      paragraphs:
        - If an appointment leaves you with a diagnosis and little else, of course you look online. You may find the first people who really understand. In interviews, many prominent PCOS advocates said that they were driven by their own poor experiences, and worked unpaid to make things better for others.
        - The quality of the information is another matter. When researchers examined the 100 most viewed PCOS videos on TikTok, they found that these were often unreliable or misleading. Fewer than 4 per cent came from health professionals, and videos tagged as educational were no better than the rest.
    - heading: Who gains, and what is promised?
      paragraphs:
        - The first question is whether something is for sale. Look for a discount code, a course or a test kit. Selling doesn't make a person wrong, but be wary when the same video tells you about a problem that you didn't know you had and offers the solution.
        - The second is how big the promise is. Words such as cure, reverse and root cause go well beyond what research has shown. Reviewers have found too little evidence to bring supplements and herbal remedies into routine PCOS care, and no diet that clearly beats the others. An honest source will sometimes say that nobody knows.
    - heading: Compared with what, and at what cost?
      paragraphs:
        - The third question is what the claim rests on. A personal story can be completely true and still not show what caused the change. You don't hear from the people who tried the same thing and got nowhere, because they didn't make a video. If a study is mentioned, ask whether it was in people with PCOS, how many, and whether there was a comparison group.
        - The fourth is what it would cost you if it were wrong. Trying a new breakfast risks very little. Stopping a medicine, cutting out a food group or spending a week's wages calls for a word with a pharmacist or doctor first.
        - Ask these questions of us, too. This app has a subscription to sell. That is one reason why each lesson lists its sources and says where they are weak.
  evidence: The TikTok study was presented at a conference and covered one platform at one time. The four questions are a practical guide and not a tested method.
  suggestion: Take the last PCOS post that you saved, and put it through the four questions.
  sources: [tiktok_report, influencer_study, lifestyle_review]

- id: if_then_plans
  title: Planning for the difficult weeks
  summary: Deciding in advance what you will do when things go wrong makes it easier to carry on.
  illustration: mountain
  goals: []
  phase: sustain
  sections:
    - heading: The gap between meaning to and doing
      paragraphs:
        - By now you probably know which parts of this plan suit you. The harder question is what happens to them when the plan ends, or during a house move, a deadline or a fortnight of flu. Good intentions tend to be vague about exactly those times.
        - Psychologists have studied a simple tool for this, the if-then plan. You name a situation and decide beforehand what you will do in it. If it is Tuesday and I have shut my laptop, then I will put on my shoes and walk to the park. When the moment comes, the decision has already been made.
    - heading: Who it works for
      paragraphs:
        - A 2020 review looked at 24 studies of these plans for exercise. The results were mixed, in an instructive way. The plans helped people who already wanted to be active and felt confident that they could do it.
        - So a plan won't make you want something that you don't, or make an unrealistic thing possible. Before you write one, ask whether you really care about this habit, and how sure you are that you could do it. If you aren't very sure, make it smaller until you are.
    - heading: Plan for the obstacle
      paragraphs:
        - Think about what actually got in the way over the past weeks. It is probably the same two or three things each time. Give each its own sentence.
        - If I get home too tired to cook, then I will make the meal that I keep in the freezer. If my period arrives on a strength day, then I will stretch or rest. If I am away from home, then the only thing that I will keep up is my evening check-in.
        - Notice that each of these lowers the bar. You are choosing a smaller version to fall back on, so that the choice isn't between everything and nothing.
    - heading: And plan the way back
      paragraphs:
        - Sometimes it will all stop anyway. Research on habits suggests that a missed day or two does no harm, and after a longer break you still know everything that you have learned. Write one last sentence for that. If I notice that I have stopped, then I will do the easiest thing once, without waiting for Monday.
  evidence: The studies of if-then plans had mixed results and were not about PCOS. They seem to help some people, and cost nothing to try.
  suggestion: Write one if-then sentence for the obstacle that you met most often during your plan.
  sources: [planning_review, habit_study]
