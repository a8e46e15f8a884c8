- id: desk_reset
  title: Desk reset
  summary: Undo a few hours of sitting without leaving your chair for long.
  illustration: chair
  category: mobility
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Seated
      steps:
        - name: Neck tilts
          seconds: 60
          instruction: Let one ear sink towards its shoulder for three breaths, then the other.
          easierOption: Tilt only a little.
        - name: Round and lift
          seconds: 60
          instruction: With your hands on your knees, round your back, then lift your chest.
          easierOption: Move just your shoulders.
        - name: Wrist circles
          seconds: 45
          instruction: Circle your wrists both ways, then spread your fingers wide.
          easierOption: Open and close your hands.
    - title: Standing
      steps:
        - name: Hip opener
          seconds: 75
          instruction: Step one foot back, tuck your tailbone under and feel the front of that hip lengthen. Change halfway.
          easierOption: Sit sideways and slide one leg back.
        - name: Tall reach
          seconds: 60
          instruction: Reach for the ceiling with one hand and then the other.
          easierOption: Reach forwards instead.

- id: morning_loosener
  title: Morning loosener
  summary: Start under the duvet and finish on your feet.
  illustration: sun
  category: mobility
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: In bed
      steps:
        - name: Ankle circles
          seconds: 60
          instruction: Draw slow circles with both feet, then point and flex them.
          easierOption: Just wiggle your toes.
        - name: Knee hugs
          seconds: 90
          instruction: Draw one knee towards your chest for a few breaths, then the other.
          easierOption: Hold behind your thigh.
    - title: On the edge of the bed
      steps:
        - name: Side reaches
          seconds: 90
          instruction: Plant one hand beside you and arc the other overhead. Alternate slowly.
          easierOption: Keep the top hand on your shoulder.
        - name: Look behind you
          seconds: 60
          instruction: Turn from the waist, one way and then the other.
          easierOption: Turn half as far.
    - title: Standing
      steps:
        - name: Hip circles
          seconds: 60
          instruction: Stand up slowly, put your hands on your hips and circle them.
          easierOption: Hold on to something steady.
        - name: Loose swings
          seconds: 60
          instruction: Turn from side to side and let your arms flop round you.
          easierOption: Sway instead of turning.

- id: open_hips
  title: Open hips
  summary: Floor movements for hips that feel tight after sitting or a strength day.
  illustration: wave
  category: mobility
  level: 2
  equipment: []
  isPremium: true
  blocks:
    - title: Flow
      steps:
        - name: Rock-backs
          seconds: 90
          instruction: On hands and knees, with your knees wide, glide your hips towards your heels and forward again.
          easierOption: Pad your knees and go less far.
        - name: Knee circles
          seconds: 90
          instruction: Lift one knee and draw big circles with it. Change sides halfway.
          easierOption: Stand and hold a chair to do it.
        - name: Seated knee drops
          seconds: 120
          instruction: Sit with your feet wide and your hands behind you. Lower both knees to one side, then the other.
          easierOption: Do it lying down.
        - name: Half-kneeling glide
          seconds: 120
          instruction: With one foot forward, ease in and out of a lunge. Change halfway.
          easierOption: Stand with a foot on a low step.
        - name: Butterfly
          seconds: 90
          instruction: Put the soles of your feet together and sit tall.
          easierOption: Sit on a cushion with your feet further away.
        - name: Rest
          seconds: 60
          instruction: Lie flat and notice how your hips feel now.
          easierOption: Keep your knees bent.

- id: whole_body_flow
  title: Whole-body flow
  summary: One yoga-inspired sequence, repeated until it feels familiar.
  illustration: feather
  category: mobility
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Arrive
      steps:
        - name: Standing breaths
          seconds: 60
          instruction: Raise your arms as you breathe in and lower them as you breathe out.
          easierOption: Lift them to shoulder height.
    - title: Sequence
      roundCount: 3
      steps:
        - name: Roll down
          seconds: 40
          instruction: Tuck your chin and curl towards the floor with bent knees.
          easierOption: Rest your hands on a chair.
        - name: Downward dog
          seconds: 50
          instruction: Step back, lift your hips high and pedal your heels.
          easierOption: Keep your hands on the chair seat.
        - name: Lunge with a reach
          seconds: 80
          instruction: Step one foot between your hands and turn that side's arm to the ceiling. Change halfway.
          easierOption: Put your back knee down.
        - name: Low cobra
          seconds: 40
          instruction: Lie on your front and peel your chest up, with your elbows close.
          easierOption: Rest on your forearms.
        - name: Deep squat
          seconds: 45
          instruction: Walk your feet in and sink low, then stand up slowly.
          easierOption: Hold a door frame or sit on a stool.
    - title: Finish
      steps:
        - name: Stillness
          seconds: 70
          instruction: Lie or sit quietly and let your breath slow.
          easierOption: Lean against a wall.
