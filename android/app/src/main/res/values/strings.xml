<resources>
    <string name="app_name">Classmark</string>
</resources>
