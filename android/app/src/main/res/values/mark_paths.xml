<!-- The two paths of assets/icon.svg. -->
<resources>
    <string name="mark_notches_path" translatable="false">M141 273.6V147a19 19 0 0 1 38 0V256.9Z M179 322.9V365a19 19 0 0 1 -38 0V339.6Z M205 245.4V147a19 19 0 0 1 38 0V228.7Z M243 294.7V365a19 19 0 0 1 -38 0V311.4Z M269 217.3V147a19 19 0 0 1 38 0V200.6Z M307 266.6V365a19 19 0 0 1 -38 0V283.3Z M333 189.1V147a19 19 0 0 1 38 0V172.4Z M371 238.4V365a19 19 0 0 1 -38 0V255.1Z</string>
    <string name="mark_stroke_path" translatable="false">M104.3 302L392.3 175.2A19 19 0 0 1 407.7 210L119.7 336.8A19 19 0 0 1 104.3 302Z</string>
</resources>
