- id: guideline_2023
  title: Recommendations from the 2023 international PCOS guideline (ASRM)
  url: https://prod.asrm.org/practice-guidance/practice-committee-documents/recommendations-from-the-2023-international-evidence-based-guideline-for-the-assessment-and-management-of-polycystic-ovary-syndrome

- id: guideline_summary
  title: Summary of the 2023 international PCOS guideline (La Trobe University)
  url: https://opal.latrobe.edu.au/articles/journal_contribution/Summary_of_the_2023_international_evidence-based_guideline_for_the_assessment_and_management_of_polycystic_ovary_syndrome_an_Australian_perspective/27199074/1

- id: guideline_cycles
  title: A summary of the guideline's definition of irregular cycles
  url: https://www.alexsiapriolo.com/blog/what-is-pcos

- id: guideline_lifestyle
  title: A summary of guideline advice on managing PCOS
  url: https://www.droracle.ai/articles/392004/what-are-the-guidelines-for-managing-polycystic-ovary-syndrome

- id: cmaj_review
  title: Review of PCOS diagnosis and care (Canadian Medical Association Journal)
  url: http://cmaj.ca/content/196/3/E85.full.txt

- id: pmos_name
  title: A report on the renaming of PCOS (Everyday Woman)
  url: https://everydaywoman.app/pcos-is-now-called-pmos/

- id: diagnosis_survey
  title: Gibson-Helm and others, 2017, a survey of diagnosis experiences
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6283441

- id: lifestyle_review
  title: Review of lifestyle management in PCOS, beyond diet and activity
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9841505

- id: cochrane_lifestyle
  title: Cochrane review of lifestyle changes in PCOS, 2019
  url: https://cochrane.org/CD007506/MENSTR_effect-healthy-lifestyle-women-polycystic-ovary-syndrome

- id: habit_study
  title: How to form a habit (Scientific American, on a study by Phillippa Lally)
  url: http://www.scientificamerican.com/article/how-to-form-a-habit/

- id: planning_review
  title: Kompf, 2020, a review of if-then plans for exercise
  url: https://pubmed.ncbi.nlm.nih.gov/31923898/

- id: eatwell_guide
  title: The Eatwell Guide (NHS)
  url: https://www.nhs.uk/live-well/eat-well/food-guidelines-and-food-labels/the-eatwell-guide/

- id: eatwell_summary
  title: The main points of the Eatwell Guide (NHS Diabetes My Way)
  url: https://diabetesmyway.nhs.uk/resources/archive-resources/internal-archive/the-eatwell-guide

- id: nhs_fibre
  title: Fibre (NHS Tayside)
  url: https://www.nhstayside.scot.nhs.uk/OurServicesA-Z/PublicHealth/PROD_381949

- id: normal_cycles
  title: Normal menstrual parameters (MSD Manual)
  url: https://www.msdmanuals.com/uk/professional/multimedia/table/normal-menstrual-parameters

- id: cycle_study
  title: A study of more than 600,000 menstrual cycles (npj Digital Medicine)
  url: https://www.nature.com/articles/s41746-019-0152-7

- id: fertile_window_study
  title: A study of fertile window prediction from temperature and heart rate
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9375297/

- id: pcos_and_periods
  title: PCOS and periods (Hillcrest Surgery, NHS)
  url: https://www.hillcrestsurgery.nhs.uk/polycystic-ovarian-syndrome-and-periods/

- id: pcos_practice_advice
  title: Polycystic ovaries (St Triduana's Medical Practice)
  url: https://sttriduanas.co.uk/polycystic-ovaries-pcos

- id: nhs_heavy_periods
  title: Heavy periods (NHS)
  url: https://www.nhs.uk/conditions/heavy-periods/

- id: nhs_period_pain
  title: Period pain (NHS)
  url: https://www.nhs.uk/conditions/period-pain/

- id: acog_bleeding
  title: Abnormal uterine bleeding (American College of Obstetricians and Gynecologists)
  url: https://www.acog.org/womens-health/faqs/abnormal-uterine-bleeding

- id: cochrane_period_pain
  title: Cochrane review of exercise for period pain, 2019
  url: https://www.cochrane.org/CD004142/MENSTR_exercise-dysmenorrhoea

- id: who_activity
  title: World Health Organization guidelines on physical activity, 2020
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7719906

- id: exercise_evidence
  title: The evidence behind exercise recommendations in PCOS
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6905185

- id: exercise_review
  title: Kite and others, a review of exercise trials in PCOS
  url: https://ichgcp.net/sv/clinical-trials-registry/publications/275187-exercise-or-exercise-and-diet-for-the-management-of-polycystic-ovary-syndrome-a-systematic-review

- id: strength_guidelines
  title: Guidelines for muscle strengthening (Central Bedfordshire Council)
  url: https://www.centralbedfordshire.gov.uk/info/87/active_lifestyles/408/guidelines_for_getting_active/2

- id: activity_breaks
  title: Gale and others, a review of breaks from sitting (University of Otago)
  url: https://ourarchive.otago.ac.nz/esploro/outputs/journalArticle/The-Acute-Effects-of-Interrupting-Prolonged/9926865788201891

- id: activity_timing
  title: Reynolds and Venn, 2018, a trial of the timing of activity after eating
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6267507

- id: hse_sleep
  title: Sleep problems (Health Service Executive, Ireland)
  url: https://www2.hse.ie/mental-health/issues/sleep-problems

- id: sleep_advice
  title: Sleep advice for primary care (Breathe, European Respiratory Society)
  url: https://breathe.ersjournals.com/highwire/markup/11131/expansion

- id: sleep_apnoea_review
  title: Kahal and others, 2019, a review of sleep apnoea in PCOS
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7127997

- id: nhs_sleep_apnoea
  title: Sleep apnoea (Sheen Surgery, NHS)
  url: https://sheensurgery.nhs.uk/health-a-z/?condition=sleep-apnoea%2F

- id: low_iron
  title: Iron deficiency in women (The Ridge Medical Practice, NHS)
  url: https://www.theridgemedicalpractice.nhs.uk/iron-deficiency-in-women-aged-55-years-or-younger/

- id: nhs_acne
  title: Self-care for acne (NHS Cheshire)
  url: https://www.cheshireccg.nhs.uk/choose-well-cheshire/self-care/acne/

- id: acne_self_care
  title: Acne tips and self-care (Training Matters, for pharmacy teams)
  url: https://www.tmmagazine.co.uk/learning/dermatology-acne/tips-and-self-care-1235724

- id: hirsutism
  title: Excessive hair growth (Castlegate Pharmacy health advice)
  url: https://castlegate-pharmacy.com/condition/hirsutism

- id: hormone_referral
  title: When hormone changes need a referral (GP Reasoning)
  url: https://gpreasoning.uk/tools/algorithms/female-hormone-abnormalities.html

- id: nhs_planning_pregnancy
  title: Planning your pregnancy (NHS)
  url: https://nhs.uk/conditions/pregnancy-and-baby/planning-pregnancy/

- id: preconception_care
  title: Pre-pregnancy advice (Oxleas NHS Foundation Trust)
  url: https://oxleas.nhs.uk/pre-pregnancy-advice

- id: tommys_fertility
  title: PCOS and fertility (Tommy's)
  url: https://www.tommys.org/pregnancy-information/planning-a-pregnancy/fertility-and-causes-of-infertility/pcos-and-fertility-everything-you-need-know

- id: ovulation_trial
  title: The LOCI trial of medicines for ovulation (King's Fertility)
  url: https://kingsfertility.co.uk/researchs/loci/

- id: fertility_review
  title: Melo and others, 2015, a review of fertility treatment in PCOS
  url: https://docslib.org/doc/11118209/treatment-of-infertility-in-women-with-polycystic-ovary-syndrome-approach-to-clinical-practice

- id: metabolic_overview
  title: An overview of PCOS, reproductive health and metabolic health
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC4433074

- id: insulin_chapter
  title: Androgens and insulin (Global Library of Women's Medicine)
  url: https://beta.glowm.com/womens-medicine-amp.html?item=302&name=hyperandrogenism-and-hyperinsulinemia

- id: insulin_study
  title: Asagami and others, 2008, a study of insulin sensitivity and androgens
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC2573867

- id: mood_review
  title: Blay and others, 2016, a review of mental health in PCOS
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5108561

- id: breathwork_review
  title: Fincham and others, 2023, a review of breathing exercises for stress
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9828383/

- id: inositol_guideline_review
  title: The review of inositol behind the 2023 guideline
  url: https://researchers.westernsydney.edu.au/en/publications/inositol-for-polycystic-ovary-syndrome-pcos-guidelines-a-systemat

- id: inositol_review
  title: A review of 26 trials of inositol in PCOS
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9878965

- id: metformin_effects
  title: A review that describes metformin's side effects (Reproductive Biology and Endocrinology)
  url: https://link.springer.com/article/10.1186/s12958-023-01055-z

- id: metformin_b12
  title: Metformin and reduced vitamin B12 (MHRA Drug Safety Update)
  url: https://gov.uk/drug-safety-update/metformin-and-reduced-vitamin-b12-levels-new-advice-for-monitoring-patients-at-risk

- id: eating_disorder_review
  title: A report on a review of eating disorders in PCOS (HealthDay)
  url: https://healthday.com/healthpro-news/womens-health/pcos-linked-to-increased-odds-of-eating-disorders

- id: eating_disorder_screening
  title: The review's lead author on screening before lifestyle advice
  url: https://hmpgloballearningnetwork.com/site/pcn/news/people-pcos-more-risk-eating-disorders

- id: tracking_study
  title: A study of food-tracking app use among people with eating disorders
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5700836/

- id: photo_estimates
  title: A report on a preliminary study of photo-based food apps (Newswise)
  url: https://www.newswise.com/articles/photo-based-calorie-tracking-apps-may-underestimate-energy-in-meals

- id: stigma_report
  title: A news report on a Monash University review of weight stigma in PCOS
  url: https://funandflip.com/news-detail/polycystic-ovary-syndrome-needs-better-management-study-finds.html

- id: weight_conversations
  title: Guidance for clinicians on discussing weight (Quality Family Planning guide)
  url: https://qfpguide.org/content/screening-and-other-preventive-health-care-services/healthy-weight

- id: androgen_testing
  title: Laboratory testing in PCOS (Biochemia Medica)
  url: https://mail.biochemia-medica.com/en/journal/33/2/10.11613/BM.2023.020706/fullArticle

- id: glucose_tests
  title: Tests for diabetes and prediabetes (American Diabetes Association)
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5413933/table/T4

- id: pcos_tests
  title: A summary of UK guidance on PCOS tests (Guideline Genius)
  url: https://www.guideline-genius.com/article/Index?id=195

- id: tiktok_report
  title: A report on a study of PCOS videos on TikTok (Healio)
  url: https://cm.healio.com/news/endocrinology/20241216/physicians-should-remain-vigilant-warn-about-pcos-misinformation-on-tiktok

- id: influencer_study
  title: Elhariry and others, 2022, interviews with PCOS influencers
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9768020
