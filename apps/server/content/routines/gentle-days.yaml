- id: from_the_sofa
  title: From the sofa
  summary: For days when getting up is too much to ask. Stop whenever you have had enough.
  illustration: battery
  category: low_energy
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Seated
      steps:
        - name: Foot pumps
          seconds: 60
          instruction: Rock between your heels and your toes.
          easierOption: Do one foot at a time.
        - name: Shrug and drop
          seconds: 60
          instruction: Lift your shoulders as you breathe in, and let them fall with a sigh.
          easierOption: Just sigh.
        - name: Slow knee lifts
          seconds: 60
          instruction: Raise one knee a little, put it down, and then the other.
          easierOption: Press each foot into the floor instead.
        - name: Open and hug
          seconds: 60
          instruction: Spread your arms, then wrap them round yourself.
          easierOption: Turn your palms up and down on your lap.
        - name: Sit back
          seconds: 60
          instruction: Lean back and close your eyes. You have done enough.
          easierOption: Lie down.

- id: afternoon_lift
  title: Afternoon lift
  summary: A light wake-up for the mid-afternoon slump, without breaking a sweat.
  illustration: lightning
  category: low_energy
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Wake up
      steps:
        - name: Find some daylight
          seconds: 60
          instruction: Go to a window or doorway and look at something far away.
          easierOption: Turn your chair to face it.
        - name: Shake out
          seconds: 45
          instruction: Shake your hands, then your arms, then each leg.
          easierOption: Shake only your hands.
    - title: Move
      roundCount: 2
      steps:
        - name: Step and tap
          seconds: 60
          instruction: Step to one side and tap the other foot in. Music helps.
          easierOption: Tap your feet while seated.
        - name: Easy punches
          seconds: 45
          instruction: Reach across your body with one loose fist and then the other.
          easierOption: Go at half speed.
        - name: Climb a ladder
          seconds: 30
          instruction: Reach up hand over hand.
          easierOption: Keep your hands at face height.
    - title: Finish
      steps:
        - name: Have a drink
          seconds: 45
          instruction: Stroll off to fetch a glass of water.
          easierOption: Sip one that is already beside you.

- id: cramp_comfort
  title: Comfort for cramps
  summary: Supported positions to try with a hot-water bottle. Severe or unusual pain needs medical advice.
  illustration: blossom
  category: period
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: On the floor or bed
      steps:
        - name: Belly breathing
          seconds: 90
          instruction: Lie with your knees bent and your hands low on your tummy. Let it rise into them.
          easierOption: Lie on your side.
        - name: Slow rocking
          seconds: 90
          instruction: Hold your knees loosely and rock from side to side.
          easierOption: Keep your feet down and sway your knees.
        - name: Supported child's pose
          seconds: 150
          instruction: Kneel with your knees wide and rest your chest on a pile of pillows.
          easierOption: Sit and lean onto pillows on a table.
        - name: Cat and cow
          seconds: 90
          instruction: On hands and knees, round and dip your back in time with your breath.
          easierOption: Do it sitting down.
        - name: Curl up
          seconds: 180
          instruction: Lie on your side with a pillow between your knees and unclench your jaw.
          easierOption: Choose any position that feels better.

- id: period_back_ease
  title: Ease an achy back
  summary: Upright, slow movements for period days when you would rather not lie on the floor.
  illustration: heart
  category: period
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Standing
      steps:
        - name: Figure of eight
          seconds: 90
          instruction: With soft knees, trace a slow figure of eight with your hips.
          easierOption: Sway from side to side.
        - name: Worktop stretch
          seconds: 90
          instruction: Hold a worktop, walk your feet back and let your spine lengthen.
          easierOption: Rest on your forearms.
        - name: Wall tilts
          seconds: 90
          instruction: Lean on a wall and gently press your lower back into it, then let go.
          easierOption: Do it against a chair back.
    - title: Seated
      steps:
        - name: Back rub
          seconds: 60
          instruction: Rub small circles on either side of your lower spine with your knuckles.
          easierOption: Hold something warm there.
        - name: Forward rest
          seconds: 90
          instruction: With your knees apart, lean your elbows on your thighs and let your head hang. Come up slowly.
          easierOption: Keep your head level.

- id: five_slow_minutes
  title: Five slow minutes
  summary: Unhurried breathing for bedtime, or for any moment that feels like too much.
  illustration: candle
  category: wind_down
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Breathe
      steps:
        - name: Settle
          seconds: 60
          instruction: Get comfortable and notice your breath without changing it.
          easierOption: Keep your eyes open.
        - name: Longer out-breaths
          seconds: 180
          instruction: Breathe in for about four counts and out for about six, softly. Go back to normal if you feel dizzy.
          easierOption: Try three in and four out.
        - name: Let go of counting
          seconds: 60
          instruction: Let your breath find its own pace again.
          easierOption: Listen to the room instead.

- id: bedtime_stretch
  title: Bedtime stretch
  summary: Dim the lights first. Each position is lower and stiller than the last.
  illustration: moon
  category: wind_down
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Unwind
      steps:
        - name: Neck half-circles
          seconds: 60
          instruction: Sitting, roll your chin slowly from one shoulder to the other.
          easierOption: Nod gently instead.
        - name: Seated fold
          seconds: 90
          instruction: With your legs out and knees bent, drape yourself forward over a pillow.
          easierOption: Stack up more pillows.
        - name: Thread the needle
          seconds: 120
          instruction: From hands and knees, slide one arm under the other and rest on that shoulder. Change halfway.
          easierOption: Sit and hug one arm across your chest.
        - name: Resting twist
          seconds: 120
          instruction: On your back, let your knees fall to one side. Change halfway.
          easierOption: Put a pillow under your knees.
        - name: Legs up
          seconds: 210
          instruction: Rest your legs up a wall or headboard. Roll to your side before you get up.
          easierOption: Lay your calves on a chair.

- id: tense_and_release
  title: Tense and release
  summary: Work up the body, tightening each part for five seconds and then letting it go.
  illustration: bed
  category: wind_down
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Lying down
      steps:
        - name: Feet and calves
          seconds: 90
          instruction: Pull your toes towards you, hold, and release. Notice the difference, then repeat.
          easierOption: If you tend to get cramp, only imagine it.
        - name: Thighs and hips
          seconds: 90
          instruction: Squeeze them firmly, then let your legs roll outwards.
          easierOption: Use half the effort.
        - name: Hands and arms
          seconds: 90
          instruction: Make fists and stiffen your arms, then let your fingers uncurl.
          easierOption: Do one side at a time.
        - name: Shoulders
          seconds: 90
          instruction: Draw them up to your ears and let them melt back down.
          easierOption: Skip anywhere that is sore.
        - name: Face
          seconds: 60
          instruction: Screw up your eyes and nose, then soften your forehead and jaw.
          easierOption: Raise and lower your eyebrows.
        - name: Whole body
          seconds: 120
          instruction: Do nothing at all. It is fine to fall asleep.
          easierOption: Turn onto your side.
