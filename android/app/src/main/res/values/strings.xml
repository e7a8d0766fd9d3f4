<resources>
    <string name="app_name" translatable="false">Lintel</string>
</resources>
