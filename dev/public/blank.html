<!doctype html>
<!-- Journeys reset a phone's storage from here: the app's origin, without the app. -->
<title>Zeroward</title>
<link rel="icon" href="data:," />
