export const EXPENSE_CATEGORIES = [
  {
    id: 'security',
    labels: {
      en: 'Security and caretaking',
      fr: 'Gardiennage',
      ar: 'الحراسة',
      es: 'Vigilancia y portería',
      nl: 'Bewaking en huismeester',
      ru: 'Охрана и консьерж',
    },
  },
  {
    id: 'cleaning',
    labels: {
      en: 'Cleaning',
      fr: 'Nettoyage',
      ar: 'النظافة',
      es: 'Limpieza',
      nl: 'Schoonmaak',
      ru: 'Уборка',
    },
  },
  {
    id: 'water',
    labels: { en: 'Water', fr: 'Eau', ar: 'الماء', es: 'Agua', nl: 'Water', ru: 'Водоснабжение' },
  },
  {
    id: 'electricity',
    labels: {
      en: 'Electricity',
      fr: 'Électricité',
      ar: 'الكهرباء',
      es: 'Electricidad',
      nl: 'Elektriciteit',
      ru: 'Электроэнергия',
    },
  },
  {
    id: 'elevator',
    labels: {
      en: 'Elevator maintenance',
      fr: 'Maintenance ascenseur',
      ar: 'صيانة المصعد',
      es: 'Mantenimiento del ascensor',
      nl: 'Liftonderhoud',
      ru: 'Обслуживание лифта',
    },
  },
  {
    id: 'garden',
    labels: {
      en: 'Gardens',
      fr: 'Espaces verts',
      ar: 'المساحات الخضراء',
      es: 'Jardinería',
      nl: 'Tuinonderhoud',
      ru: 'Озеленение',
    },
  },
  {
    id: 'pool',
    labels: {
      en: 'Swimming pool',
      fr: 'Piscine',
      ar: 'المسبح',
      es: 'Piscina',
      nl: 'Zwembad',
      ru: 'Бассейн',
    },
  },
  {
    id: 'repairs',
    labels: {
      en: 'Maintenance and repairs',
      fr: 'Entretien et petites réparations',
      ar: 'الصيانة والإصلاحات',
      es: 'Mantenimiento y reparaciones',
      nl: 'Onderhoud en reparaties',
      ru: 'Текущий ремонт',
    },
  },
  {
    id: 'major_works',
    labels: {
      en: 'Major works',
      fr: 'Travaux',
      ar: 'الأشغال',
      es: 'Obras',
      nl: 'Groot onderhoud',
      ru: 'Капитальный ремонт',
    },
  },
  {
    id: 'insurance',
    labels: {
      en: 'Insurance',
      fr: 'Assurance',
      ar: 'التأمين',
      es: 'Seguro',
      nl: 'Verzekering',
      ru: 'Страхование',
    },
  },
  {
    id: 'management',
    labels: {
      en: 'Management fees',
      fr: 'Honoraires du syndic',
      ar: 'أتعاب السنديك',
      es: 'Honorarios del administrador',
      nl: 'Beheerkosten',
      ru: 'Услуги управления',
    },
  },
  {
    id: 'administration_fees',
    labels: {
      en: 'Bank and admin fees',
      fr: 'Frais bancaires et administratifs',
      ar: 'مصاريف بنكية وإدارية',
      es: 'Gastos bancarios y administrativos',
      nl: 'Bank- en administratiekosten',
      ru: 'Банковские и административные расходы',
    },
  },
];
