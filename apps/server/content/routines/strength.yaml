- id: five_minute_strength
  title: Five-minute strength
  summary: Three moves with a chair and a wall, in whatever you are wearing.
  illustration: stopwatch
  category: strength
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: March on the spot
          seconds: 45
          instruction: Lift your knees and swing your arms until you feel a little warmer.
          easierOption: March while seated.
    - title: Circuit
      roundCount: 2
      restSeconds: 15
      steps:
        - name: Sit to stand
          seconds: 30
          instruction: From the front of a sturdy chair, lean forward and stand up tall. Sit back down slowly.
          easierOption: Push off your thighs with your hands.
        - name: Wall press
          seconds: 30
          instruction: With your hands on a wall at chest height, bend your elbows to bring your chest close, then push away.
          easierOption: Stand nearer to the wall.
        - name: Heel raises
          seconds: 30
          instruction: Rise onto your toes, pause, and lower for a count of two.
          easierOption: Hold the back of the chair.

- id: first_strength
  title: First steps in strength
  summary: Learn four basic movements at a pace that leaves time to think.
  illustration: seedling
  category: strength
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: Side steps
          seconds: 60
          instruction: Step from side to side, letting your arms swing across your body.
          easierOption: Tap each foot out while seated.
        - name: Shoulder circles
          seconds: 30
          instruction: Draw big, slow circles backwards with your shoulders.
          easierOption: Keep the circles small.
    - title: Circuit
      roundCount: 2
      restSeconds: 20
      steps:
        - name: Chair squat
          seconds: 35
          instruction: Reach your hips back until they touch the seat, then stand again with your knees in line with your toes.
          easierOption: Sit fully each time, on a cushion.
        - name: Worktop press-up
          seconds: 35
          instruction: With your hands on a worktop and your body in a line, lower your chest towards the edge and press back.
          easierOption: Use a wall instead.
        - name: Glute bridge
          seconds: 35
          instruction: Lie on your back with your knees bent. Press through your heels to lift your hips, then lower.
          easierOption: Lift only a few centimetres.
        - name: Bird dog
          seconds: 35
          instruction: On hands and knees, reach one arm and the opposite leg long. Keep your back level and swap sides.
          easierOption: Move just one limb at a time.
    - title: Cool-down
      steps:
        - name: Full-length stretch
          seconds: 45
          instruction: Lie down, reach your arms overhead and point your toes away.
          easierOption: Keep your knees bent.

- id: chair_strength
  title: Strength from a chair
  summary: A whole-body session with no getting down to the floor.
  illustration: chair
  category: strength
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Seated march
          seconds: 60
          instruction: Sit tall on a chair without wheels and lift one knee after the other.
          easierOption: Lift only your heels.
    - title: Circuit
      roundCount: 2
      restSeconds: 15
      steps:
        - name: Leg straightening
          seconds: 40
          instruction: Straighten one knee, tighten the thigh for two seconds and lower. Alternate legs.
          easierOption: Slide your heel along the floor.
        - name: Palm press
          seconds: 30
          instruction: Push your palms together in front of your chest for three seconds, then release. Keep breathing.
          easierOption: Press at half effort.
        - name: Elbow pull-backs
          seconds: 40
          instruction: Reach forward, then draw your elbows behind you and squeeze your shoulder blades together.
          easierOption: Keep your arms low.
        - name: Slow stand
          seconds: 40
          instruction: Stand up, then take four full seconds to sit down again.
          easierOption: Lean forward and press into your feet without leaving the seat.
    - title: Cool-down
      steps:
        - name: Seated turn
          seconds: 50
          instruction: With a hand on the opposite knee, turn gently to look behind you. Change sides halfway.
          easierOption: Turn only your head.

- id: steady_ten
  title: Steady ten
  summary: Legs, chest and middle in ten minutes, with no jumping.
  illustration: lightning
  category: strength
  level: 2
  equipment: []
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: Knee lifts with a reach
          seconds: 60
          instruction: Reach both arms up, then pull them down as you lift one knee.
          easierOption: Leave out the arms.
    - title: Circuit
      roundCount: 2
      restSeconds: 15
      steps:
        - name: Squat
          seconds: 45
          instruction: With your feet a little wider than your hips, sit down between your heels and drive back up.
          easierOption: Squat to a chair.
        - name: Kneeling press-up
          seconds: 35
          instruction: From your knees, lower your chest between your hands with your elbows angled back.
          easierOption: Put your hands on a worktop.
        - name: Step-back lunge
          seconds: 45
          instruction: Take a long step back, bend both knees, then return. Alternate legs.
          easierOption: Hold a chair and bend less.
        - name: Dead bug
          seconds: 45
          instruction: On your back, with arms and bent knees raised, lower one arm and the opposite heel. Keep your lower back still.
          easierOption: Move only your legs.
    - title: Cool-down
      steps:
        - name: Child's pose
          seconds: 60
          instruction: Kneel, sit back towards your heels and rest your arms along the floor.
          easierOption: Sit on a chair and lean on a table.

- id: hips_and_middle
  title: Hips and middle
  summary: A quiet floor session for the muscles that hold you upright.
  illustration: muscle
  category: strength
  level: 2
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Pelvic rocks
          seconds: 50
          instruction: On your back with your knees bent, slowly flatten and arch your lower back.
          easierOption: Make the movement tiny.
    - title: Circuit
      roundCount: 2
      restSeconds: 10
      steps:
        - name: Marching bridge
          seconds: 40
          instruction: Hold your hips up and lift one foot at a time without letting them tip.
          easierOption: Keep both feet down.
        - name: Side plank, left
          seconds: 25
          instruction: On your left forearm and knees, lift your hips until your body is in a line.
          easierOption: Lift and lower instead of holding.
        - name: Side plank, right
          seconds: 25
          instruction: Turn over and do the same on your right forearm, with the elbow under your shoulder.
          easierOption: Rest your top hand on the floor.
        - name: Kneeling leg press
          seconds: 45
          instruction: On hands and knees, push one heel towards the ceiling. Change legs halfway.
          easierOption: Slide the leg back along the floor.
        - name: Bear hold
          seconds: 25
          instruction: With your toes tucked under, hover your knees just off the floor and breathe.
          easierOption: Hover for one breath at a time.
    - title: Cool-down
      steps:
        - name: Knees side to side
          seconds: 60
          instruction: Lie back and let your bent knees sway from one side to the other.
          easierOption: Put a cushion on each side to land on.

- id: strong_ten
  title: Strong ten
  summary: Slower lowering and single-leg work make ten minutes count.
  illustration: mountain
  category: strength
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Walk-outs
          seconds: 60
          instruction: Bend down, walk your hands out to a plank, then walk them back and stand.
          easierOption: Walk your hands along a sofa seat.
    - title: Circuit
      roundCount: 2
      restSeconds: 10
      steps:
        - name: Split squat, left
          seconds: 40
          instruction: With your left foot forward, lower your back knee towards the floor for three seconds, then rise.
          easierOption: Hold a wall and go halfway.
        - name: Split squat, right
          seconds: 40
          instruction: Swap feet. Keep the front heel down and your chest tall.
          easierOption: Shorten your stance.
        - name: Press-up
          seconds: 40
          instruction: From your toes, lower your whole body as one piece and press up.
          easierOption: Drop to your knees.
        - name: Single-leg bridge
          seconds: 40
          instruction: With one knee hugged in, lift your hips on the other leg. Change halfway.
          easierOption: Use both legs.
        - name: Plank shoulder taps
          seconds: 30
          instruction: In a high plank with your feet wide, tap each shoulder without rocking.
          easierOption: Tap from your knees.
    - title: Cool-down
      steps:
        - name: Thigh stretch
          seconds: 55
          instruction: Standing, draw one heel towards your bottom. Change legs halfway.
          easierOption: Lie on your side to do it.

- id: slow_legs_and_back
  title: Legs and back, slowly
  summary: Long holds and pauses that challenge you without any equipment.
  illustration: tree
  category: strength
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Hip hinges
          seconds: 50
          instruction: With soft knees, push your hips back as if closing a car door, then stand tall.
          easierOption: Rest your hands on your thighs.
    - title: Circuit
      roundCount: 2
      restSeconds: 15
      steps:
        - name: Pause squat
          seconds: 45
          instruction: Sink into a squat, stay for three seconds and stand up quickly.
          easierOption: Leave out the pause.
        - name: Single-leg hinge
          seconds: 50
          instruction: Tip forward on one leg as the other reaches behind you. Change legs halfway.
          easierOption: Keep your back toes on the floor.
        - name: Wall sit
          seconds: 40
          instruction: Slide down a wall until your thighs are nearly level, and stay there, breathing steadily.
          easierOption: Stay higher up the wall.
        - name: Lying arm sweeps
          seconds: 40
          instruction: Face down, hover your arms and sweep them from your hips to overhead.
          easierOption: Lift and lower them by your sides.
    - title: Cool-down
      steps:
        - name: Back-of-leg stretch
          seconds: 50
          instruction: Rest one heel in front of you and lean forward from the hips. Change halfway.
          easierOption: Do it from the edge of a chair.

- id: full_body_strength
  title: Full-body strength
  summary: Three unhurried rounds that work every large muscle group.
  illustration: muscle
  category: strength
  level: 2
  equipment: []
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: Brisk march
          seconds: 75
          instruction: March with strong arms, getting quicker as you go.
          easierOption: Stay at a stroll.
        - name: Half squats with arm swings
          seconds: 45
          instruction: Dip a little as your arms swing back, and rise as they swing forward.
          easierOption: Swing your arms only.
    - title: Circuit
      roundCount: 3
      restSeconds: 20
      steps:
        - name: Squat and reach
          seconds: 45
          instruction: Squat, then stand and reach overhead onto your toes.
          easierOption: Keep your heels down.
        - name: Incline press-up
          seconds: 40
          instruction: With your hands on a stair or sturdy table, lower your chest and push away.
          easierOption: Choose a higher surface.
        - name: Side lunge
          seconds: 45
          instruction: Step wide, sit back over that foot with the other leg straight, and return. Alternate.
          easierOption: Keep your feet planted and sway.
        - name: Back lift
          seconds: 40
          instruction: Lie face down with your hands by your shoulders and float your chest up, looking at the floor.
          easierOption: Help with your forearms.
        - name: Forearm plank
          seconds: 30
          instruction: Hold a straight line from head to heels, and keep breathing.
          easierOption: Put your knees down.
    - title: Cool-down
      steps:
        - name: Figure-four stretch
          seconds: 90
          instruction: On your back, cross one ankle over the other knee and draw both in. Change halfway.
          easierOption: Leave the lower foot on the floor.

- id: full_body_challenge
  title: Full-body challenge
  summary: A longer session in two halves, for days when you have energy to spend.
  illustration: lightning
  category: strength
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Heel flicks
          seconds: 90
          instruction: Step from foot to foot, bringing each heel up behind you, and build the pace.
          easierOption: Hold a worktop.
        - name: Lunge and turn
          seconds: 60
          instruction: Step forward into a shallow lunge and turn towards the front leg. Alternate.
          easierOption: Turn while standing.
    - title: Lower body
      roundCount: 3
      restSeconds: 20
      steps:
        - name: One-and-a-half squat
          seconds: 50
          instruction: Go all the way down, halfway up, down again, then stand.
          easierOption: Do plain squats.
        - name: Lunge to knee drive
          seconds: 60
          instruction: Step back into a lunge, then bring that knee up in front. Change legs halfway.
          easierOption: Tap your foot down between the two.
        - name: Bridge walk-outs
          seconds: 45
          instruction: From a bridge, walk your heels away in small steps and back again.
          easierOption: Hold a still bridge.
    - title: Upper body
      roundCount: 3
      restSeconds: 20
      steps:
        - name: Slow press-up
          seconds: 40
          instruction: Take three seconds to lower and one to rise.
          easierOption: Do it from your knees.
        - name: Plank to pike
          seconds: 40
          instruction: From a high plank, push your hips up and back, then return.
          easierOption: Rock from all fours to child's pose.
        - name: Swimmers
          seconds: 40
          instruction: Face down, lift one arm and the opposite leg, and keep alternating.
          easierOption: Lift only your legs.
    - title: Cool-down
      steps:
        - name: Low lunge stretch
          seconds: 90
          instruction: Kneel with one foot forward and ease your hips ahead. Change halfway.
          easierOption: Stand in a long stride instead.
        - name: Rest on your back
          seconds: 60
          instruction: Lie still until your breathing is back to normal.
          easierOption: Sit against a wall.

- id: band_basics
  title: Band basics
  summary: A long band adds the pulling movements that are hard to do without one.
  illustration: wave
  category: strength
  level: 1
  equipment: [resistance_band]
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Arm swings
          seconds: 60
          instruction: Open your arms wide and hug them in. Check your band for nicks before you use it.
          easierOption: Keep your arms below your shoulders.
    - title: Circuit
      roundCount: 2
      restSeconds: 20
      steps:
        - name: Seated row
          seconds: 40
          instruction: Sit with the band round the arches of your feet and pull the ends to your ribs.
          easierOption: Hold nearer the ends for less tension.
        - name: Pull-apart
          seconds: 35
          instruction: Hold the band at chest height and draw your hands apart.
          easierOption: Take a wider grip.
        - name: Band deadlift
          seconds: 40
          instruction: Stand on the middle, hold the ends, push your hips back and stand tall.
          easierOption: Do it without the band.
        - name: Chest press
          seconds: 35
          instruction: With the band across your upper back, push both ends forward.
          easierOption: Press one arm at a time.
    - title: Cool-down
      steps:
        - name: Chest opener
          seconds: 50
          instruction: Hold the slack band behind you and lift it slightly.
          easierOption: Rest your hands on your lower back.

- id: band_full_body
  title: Full body with a band
  summary: Steady tension from shoulders to hips, with kit that fits in a pocket.
  illustration: sparkles
  category: strength
  level: 2
  equipment: [resistance_band]
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Step and pull
          seconds: 90
          instruction: Step side to side, gently stretching the band in front of you with each step.
          easierOption: Step without the band.
    - title: Circuit
      roundCount: 3
      restSeconds: 20
      steps:
        - name: Band squat
          seconds: 45
          instruction: Stand on the band with the ends at your shoulders, and squat.
          easierOption: Hold the ends by your hips.
        - name: Bent-over row
          seconds: 45
          instruction: Still standing on it, tip forward with a long back and pull your elbows past your ribs.
          easierOption: Row while seated.
        - name: Overhead pull-down
          seconds: 40
          instruction: Hold the band overhead and pull it apart as you bring it to your collarbones.
          easierOption: Start at eye level.
        - name: Side steps under tension
          seconds: 45
          instruction: Stand on the band, hold the ends taut and take three steps each way.
          easierOption: Loosen your hold.
        - name: Curl
          seconds: 40
          instruction: With your elbows at your sides, bring your hands to your shoulders and lower slowly.
          easierOption: Stand on the band with one foot.
    - title: Cool-down
      steps:
        - name: Side bends
          seconds: 75
          instruction: Reach one arm over your head and lean away, then change.
          easierOption: Keep your hands on your hips.

- id: dumbbell_ten
  title: Ten minutes with dumbbells
  summary: Choose a pair that you could lift two or three more times when the timer ends.
  illustration: stopwatch
  category: strength
  level: 2
  equipment: [dumbbells]
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: Empty-handed rehearsal
          seconds: 60
          instruction: Squat, hinge and reach overhead a few times with nothing in your hands.
          easierOption: Keep each movement shallow.
    - title: Circuit
      roundCount: 2
      restSeconds: 20
      steps:
        - name: Goblet squat
          seconds: 40
          instruction: Hold one dumbbell at your chest and squat with your elbows inside your knees.
          easierOption: Squat to a chair.
        - name: Supported row
          seconds: 50
          instruction: With one hand on a chair, pull the dumbbell to your hip. Change arms halfway.
          easierOption: Use a lighter dumbbell.
        - name: Floor press
          seconds: 40
          instruction: Lie down, press both dumbbells over your chest and lower until your elbows touch the floor.
          easierOption: Press one with both hands.
        - name: Carry
          seconds: 35
          instruction: Walk tall with a dumbbell in each hand.
          easierOption: Stand still and hold them.
    - title: Cool-down
      steps:
        - name: Doorway stretch
          seconds: 45
          instruction: Rest your forearms on a door frame and lean through gently.
          easierOption: Do one arm at a time.

- id: dumbbell_full_body
  title: Dumbbell full body
  summary: The classic lifts, with enough rest to do each one well.
  illustration: mountain
  category: strength
  level: 3
  equipment: [dumbbells]
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: March and circle
          seconds: 90
          instruction: March while you circle your arms forwards, then backwards.
          easierOption: Circle your shoulders only.
        - name: Light hinges
          seconds: 60
          instruction: Slide your hands down your thighs to your knees and stand, keeping your back long.
          easierOption: Stop at mid-thigh.
    - title: Lifts
      roundCount: 3
      restSeconds: 35
      steps:
        - name: Romanian deadlift
          seconds: 45
          instruction: Lower the dumbbells close to your legs until you feel a stretch, then push your hips forward to stand.
          easierOption: Hold one dumbbell in both hands.
        - name: Front squat
          seconds: 45
          instruction: Rest the dumbbells on your shoulders and squat as low as is comfortable.
          easierOption: Hold them at your sides.
        - name: Overhead press
          seconds: 40
          instruction: Press up without arching your back, breathing out as you lift.
          easierOption: Sit down and alternate arms.
        - name: Two-arm row
          seconds: 45
          instruction: Tip forward and draw both dumbbells to your lower ribs.
          easierOption: Support yourself on a chair and use one.
        - name: Loaded step-back lunge
          seconds: 50
          instruction: With the dumbbells at your sides, step back and lower. Alternate legs.
          easierOption: Put the dumbbells down.
        - name: Loaded bridge
          seconds: 45
          instruction: Hold a dumbbell across your hips, lift them and pause at the top.
          easierOption: Bridge without it.
    - title: Cool-down
      steps:
        - name: Lying twist
          seconds: 80
          instruction: Drop your bent knees to one side with your arms wide. Change halfway.
          easierOption: Rest your knees on a cushion.
