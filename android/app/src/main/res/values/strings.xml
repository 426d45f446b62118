<resources>
    <string name="app_name">Faceplate</string>
</resources>
