// Every name, address, phone number and account number in the seed data is fictitious.

export const YASMINE_BUILDING = {
  id: 'al-yasmine',
  name: 'Résidence Al Yasmine',
  city: 'Tanger',
  address: '24, avenue des Orangers, Malabata',
  currency: 'MAD',
  managerName: 'Karim Alaoui',
  managerEmail: 'karim.alaoui@example.com',
  managerPhone: '06 00 00 00 00',
  bankAccount: {
    beneficiaryName: 'Syndicat des copropriétaires Al Yasmine',
    bankName: 'Banque du Détroit',
    ribNumber: '999640000012345678901234',
    swiftCode: 'DEMOMAMC',
  },
};

export const ANDALOUS_BUILDING = {
  id: 'al-andalous',
  name: 'إقامة الأندلس',
  city: 'فاس',
  address: '15 شارع الزيتون، طريق إيموزار',
  currency: 'MAD',
  managerName: 'عبد الرحيم التازي',
  managerEmail: 'abderrahim.tazi@example.com',
  managerPhone: '+212 (0)5 00 00 00 00',
};

export const UNITS = [
  { id: 'yasmine-b12', buildingId: 'al-yasmine', label: 'Appartement B12', sharePermille: 42 },
  { id: 'yasmine-a4', buildingId: 'al-yasmine', label: 'Appartement A4', sharePermille: 35 },
  { id: 'yasmine-a15', buildingId: 'al-yasmine', label: 'Duplex A15', sharePermille: 56 },
  { id: 'yasmine-b3', buildingId: 'al-yasmine', label: 'Studio B3', sharePermille: 18 },
  { id: 'yasmine-b7', buildingId: 'al-yasmine', label: 'Appartement B7', sharePermille: 28 },
  { id: 'andalous-7', buildingId: 'al-andalous', label: 'الشقة 7', sharePermille: 55 },
];

export const RESIDENTS = [
  {
    id: 'salma',
    fullName: 'Salma Bennani',
    unitId: 'yasmine-b12',
    locale: 'fr',
    phone: '06 00 00 00 01',
  },
  { id: 'youssef', fullName: 'Youssef El Idrissi', unitId: 'yasmine-a4', locale: 'en' },
  { id: 'ingrid', fullName: 'Ingrid de Vries', unitId: 'yasmine-a15', locale: 'nl' },
  { id: 'mehdi', fullName: 'Mehdi Cherkaoui', unitId: 'yasmine-b3', locale: 'fr' },
  { id: 'nadia', fullName: 'Nadia Berrada', unitId: 'yasmine-b7', locale: 'fr' },
  { id: 'khadija', fullName: 'خديجة العمراني', unitId: 'andalous-7', locale: 'ar' },
];
