import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// firebase-functions registers an app of its own under another name.
function getAdminApp() {
  return getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();
}

export function getAdminFirestore() {
  return getFirestore(getAdminApp());
}

export function getAdminAuth() {
  return getAuth(getAdminApp());
}
