rules_version = '2';

// The manager's console and the functions use the Admin SDK, which these rules do not restrict.
// A collection without a match block is closed. The limits repeat backend/domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocument(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    function getResidentId() {
      return request.auth.token.residentId;
    }

    function getResident() {
      return getDocument('residents', getResidentId());
    }

    // A claim stays in an ID token for an hour, so each request checks the resident document.
    function isActiveResident() {
      return request.auth != null
        && getResident().authUserId == request.auth.uid
        && getResident().get('deletionRequestedAt', null) == null;
    }

    function isOwnResident(residentId) {
      return isActiveResident() && residentId == getResidentId();
    }

    function isOwnUnit(unitId) {
      return isActiveResident() && unitId == getResident().unitId;
    }

    function isOwnBuilding(buildingId) {
      return isActiveResident()
        && buildingId == getDocument('units', getResident().unitId).buildingId;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isStringOfLength(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /residents/{residentId} {
      function isUnchangedOrBoolean(fieldName) {
        return !(fieldName in getChangedFields()) || request.resource.data[fieldName] is bool;
      }

      allow get: if isOwnResident(residentId);
      allow update: if isOwnResident(residentId)
        && getChangedFields().hasOnly(
          ['locale', 'notifyReminders', 'notifyPayments', 'notifyIncidents'])
        && (!('locale' in getChangedFields())
          || request.resource.data.locale in ['fr', 'en', 'ar', 'es', 'nl', 'ru'])
        && isUnchangedOrBoolean('notifyReminders')
        && isUnchangedOrBoolean('notifyPayments')
        && isUnchangedOrBoolean('notifyIncidents');
    }

    match /units/{unitId} {
      allow get: if isOwnUnit(unitId);
    }

    match /buildings/{buildingId} {
      allow get: if isOwnBuilding(buildingId);
    }

    match /charges/{chargeId} {
      allow read: if isOwnUnit(resource.data.unitId);
    }

    match /payments/{paymentId} {
      allow read: if isOwnUnit(resource.data.unitId);
    }

    match /allocations/{allocationId} {
      allow read: if isOwnUnit(getDocument('charges', resource.data.chargeId).unitId)
        || isOwnUnit(getDocument('payments', resource.data.paymentId).unitId);
    }

    match /expenses/{expenseId} {
      allow read: if isOwnBuilding(resource.data.buildingId);
    }

    match /expenseCategories/{categoryKey} {
      allow read: if isActiveResident();
    }

    match /incidents/{incidentId} {
      // deleteOrphanPhotos deletes an upload after 7 days. Refusing it one day earlier means that
      // the job never deletes a photo of an incident that is created while the job runs.
      function isIssuedPhotoUrl(url) {
        let segments = url.split('/');
        let photo = getDocument('incidentPhotos', segments[segments.size() - 1]);
        return photo.url == url
          && photo.residentId == getResidentId()
          && photo.incidentId == incidentId
          && photo.createdAt > request.time - duration.value(6, 'd');
      }

      function areIssuedPhotoUrls(urls) {
        return urls is list
          && urls.size() <= 4
          && urls.toSet().size() == urls.size()
          && (urls.size() < 1 || isIssuedPhotoUrl(urls[0]))
          && (urls.size() < 2 || isIssuedPhotoUrl(urls[1]))
          && (urls.size() < 3 || isIssuedPhotoUrl(urls[2]))
          && (urls.size() < 4 || isIssuedPhotoUrl(urls[3]));
      }

      function isValidIncident(incident) {
        return incident.keys().hasOnly(['id', 'residentId', 'buildingId', 'category', 'title',
            'description', 'photoUrls', 'status', 'createdAt', 'updatedAt'])
          && incidentId.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}')
          && incident.get('id', incidentId) == incidentId
          && incident.category in ['plumbing', 'electricity', 'elevator', 'cleaning', 'security',
            'common_areas', 'other']
          && isStringOfLength(incident.title, 3, 80)
          && incident.title.trim().size() >= 3
          && isStringOfLength(incident.description, 0, 1000)
          && incident.status == 'submitted'
          && incident.createdAt == request.time
          && incident.updatedAt == request.time
          && areIssuedPhotoUrls(incident.photoUrls);
      }

      allow read: if isOwnResident(resource.data.residentId);
      allow create: if isOwnResident(request.resource.data.residentId)
        && isOwnBuilding(request.resource.data.buildingId)
        && isValidIncident(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwnResident(resource.data.residentId);
      allow update: if isOwnResident(resource.data.residentId)
        && getChangedFields().hasOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /deviceTokens/{tokenId} {
      // A residentId may contain "_", so the prefix alone does not identify the owner.
      function isOwnOrMissingToken() {
        let prefix = getResidentId() + '_';
        return isActiveResident()
          && tokenId[0:prefix.size()] == prefix
          && (resource == null || resource.data.residentId == getResidentId());
      }

      function isValidToken(deviceToken) {
        return deviceToken.keys().hasOnly(['residentId', 'token', 'platform', 'updatedAt'])
          && deviceToken.residentId == getResidentId()
          && isStringOfLength(deviceToken.token, 1, 1024)
          && deviceToken.platform in ['ios', 'android']
          && deviceToken.updatedAt == request.time;
      }

      allow read: if isOwnResident(resource.data.residentId);
      allow create, update: if isOwnOrMissingToken() && isValidToken(request.resource.data);
      allow delete: if isOwnOrMissingToken();
    }
  }
}
